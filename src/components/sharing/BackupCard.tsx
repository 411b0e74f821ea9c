import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../config/theme';
import type { BackupSummary } from '../../course/api/backups';
import { useNeedsConnection } from '../../hooks/account/useCloud';
import { useFormats } from '../../hooks/common/useFormats';
import { Typography } from '../common/Typography';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

interface BackupCardProps {
  backup: BackupSummary;
  onRestore(): void;
  onDelete(): void;
}

export function BackupCard({ backup, onRestore, onDelete }: BackupCardProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const needsConnection = useNeedsConnection();
  const { title, lessonCount, mediaBytes, backedUpAt } = backup;
  const facts = [
    t('common.lessons', { count: lessonCount }),
    mediaBytes > 0 && formats.bytes(mediaBytes),
    formats.day(backedUpAt),
  ];
  return (
    <View role="group" aria-label={title} style={styles.card}>
      <View style={styles.words}>
        <Typography weight="medium">{title}</Typography>
        <Typography size="caption" tone="secondary">
          {facts.filter(Boolean).join(' · ')}
        </Typography>
      </View>
      <View style={styles.actions}>
        <Button
          compact
          icon={CloudDownload}
          label={t('sharing.restore.action')}
          onPress={onRestore}
          {...needsConnection}
        />
        <IconButton
          bare
          icon={Trash}
          tone="wrong"
          label={t('common.delete')}
          disabled={needsConnection.disabled}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.tight,
    padding: space.gap,
    paddingRight: space.hair,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  words: { flex: 1, minWidth: 150, paddingLeft: space.hair },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
