import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../config/theme';
import { formatShareCode, type Share } from '../../course/api/sharing';
import { Typography } from '../common/Typography';
import { QrCode } from './QrCode';

interface LinkCardProps {
  share: Share;
}

// The three ways for a class to reach the course: scan it, type it or tap it.
export function LinkCard({ share: { code, link } }: LinkCardProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      <View accessible role="img" aria-label={t('sharing.link.qr')}>
        <QrCode text={link} side={132} />
      </View>
      <View style={styles.words}>
        <Typography size="caption" tone="secondary">
          {t('sharing.link.code')}
        </Typography>
        <Typography selectable size="title" weight="bold" tone="accent">
          {formatShareCode(code)}
        </Typography>
        <Typography selectable size="caption" tone="secondary">
          {link}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.gap,
    padding: space.gap,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  words: { flex: 1, minWidth: 150, gap: space.hair },
});
