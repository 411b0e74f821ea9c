import type { LucideIcon } from 'lucide-react-native';
import Expand from 'lucide-react-native/icons/expand';
import Pointer from 'lucide-react-native/icons/pointer';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../config/theme';
import { requiredTaps } from '../../course/triggerRules';
import type { StageElement } from '../../course/types';
import { useFormats } from '../../hooks/common/useFormats';
import type { Visit } from '../../playback/session';
import { nextTimerSec } from '../../playback/stagePlay';
import { Typography } from '../common/Typography';
import { IconButton } from '../common/IconButton';
import { MenuSheet } from '../common/MenuSheet';
import { Pill } from '../common/Pill';
import { TapFeedback } from './TapFeedback';

interface StageStatusProps {
  visit: Visit;
  hinted: StageElement | null;
  /** The photos, videos and pages in sight. */
  viewable: StageElement[];
  onView(element: StageElement): void;
}

// Just above the caption: the last tap's answer, the countdown, the taps made, and full screen.
export function StageStatus({
  visit,
  hinted,
  viewable,
  onView,
}: StageStatusProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [isChoosing, setChoosing] = useState(false);
  const { stage, play } = visit;
  const timerSec = nextTimerSec(stage, play);
  const tapCount = requiredTaps(stage).length;
  const [firstViewable] = viewable;
  return (
    <View style={styles.status}>
      <View style={styles.row}>
        {timerSec !== null && (
          <Figure
            icon={Timer}
            role="timer"
            value={formats.duration((timerSec - play.elapsedSec) * 1000)}
          />
        )}
        {tapCount > 1 && (
          <Figure
            icon={Pointer}
            role="status"
            value={t('player.tapsMade', {
              made: play.tappedIds.length,
              count: tapCount,
            })}
          />
        )}
        {firstViewable && (
          <IconButton
            icon={Expand}
            label={t('player.fullScreen')}
            onPress={() =>
              viewable.length > 1 ? setChoosing(true) : onView(firstViewable)
            }
            style={styles.expand}
          />
        )}
      </View>
      <View style={styles.feedback}>
        <TapFeedback visit={visit} hinted={hinted} />
      </View>
      {isChoosing && (
        <MenuSheet
          title={t('player.fullScreen')}
          items={viewable.map(element => ({
            title: element.name,
            onPress: () => onView(element),
          }))}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

function Figure({
  icon: Icon,
  role,
  value,
}: {
  icon: LucideIcon;
  role: 'timer' | 'status';
  value: string;
}) {
  return (
    <Pill style={styles.figure}>
      <Icon size={16} color={colors.accent} />
      <Typography role={role} size="small" weight="bold">
        {value}
      </Typography>
    </Pill>
  );
}

const styles = StyleSheet.create({
  status: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    gap: space.hair,
    paddingHorizontal: space.gutter,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.tight,
    pointerEvents: 'box-none',
  },
  figure: {
    gap: 6,
    minHeight: 32,
    paddingHorizontal: space.gap,
    pointerEvents: 'none',
  },
  expand: { marginLeft: 'auto' },
  feedback: {
    gap: space.hair,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column - 2 * space.gutter,
    pointerEvents: 'none',
  },
});
