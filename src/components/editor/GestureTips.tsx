import Hand from 'lucide-react-native/icons/hand';
import Move from 'lucide-react-native/icons/move';
import Pointer from 'lucide-react-native/icons/pointer';
import Scaling from 'lucide-react-native/icons/scaling';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../config/theme';
import { usePreference } from '../../hooks/common/usePreference';
import { Typography } from '../common/Typography';
import { Button } from '../common/Button';

const TIPS = [
  { name: 'tap', icon: Pointer },
  { name: 'drag', icon: Move },
  { name: 'pinch', icon: Scaling },
  { name: 'hold', icon: Hand },
] as const;

// The editor's gestures, on the first visit. Starting to work puts them away too.
export function GestureTips() {
  const { t } = useTranslation();
  const [hasSeen = true, setSeen] = usePreference<boolean>(
    'hasSeenGestures',
    false,
  );
  useEffect(
    () => (hasSeen ? undefined : () => setSeen(true)),
    [hasSeen, setSeen],
  );
  if (hasSeen) {
    return null;
  }
  return (
    <View style={styles.middle}>
      <ScrollView style={styles.card} contentContainerStyle={styles.content}>
        {TIPS.map(({ name, icon: Icon }) => (
          <View key={name} style={styles.tip}>
            <Icon size={22} color={colors.accent} />
            <Typography style={styles.words}>
              {t(`editor.tips.${name}`)}
            </Typography>
          </View>
        ))}
        <Button
          compact
          label={t('editor.tips.dismiss')}
          onPress={() => setSeen(true)}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.gutter,
    pointerEvents: 'box-none',
  },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.sidebar,
    borderRadius: radii.card,
    backgroundColor: colors.glassDense,
  },
  content: { gap: space.gap, padding: space.gutter },
  tip: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  words: { flex: 1 },
});
