import ChevronDown from 'lucide-react-native/icons/chevron-down';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../config/theme';
import { useMuted } from '../../hooks/player/useGuidanceSound';
import type { Session } from '../../playback/session';
import type { LessonOutline } from '../../storage/courses/readStages';
import { Typography } from '../common/Typography';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { ProgressBar } from '../common/ProgressBar';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { LessonChoices } from './LessonChoices';

interface PlayerHeaderProps {
  session: Session;
  outline: LessonOutline[];
  onJump(stageId: string): void;
  onExit(): void;
}

export function PlayerHeader({
  session: { route, run },
  outline,
  onJump,
  onExit,
}: PlayerHeaderProps) {
  const { t } = useTranslation();
  const [isMuted, setMuted] = useMuted();
  const [showsLessons, setShowsLessons] = useState(false);
  const number = route.indexOf(run.stageId) + 1;
  const position = t('player.position', { number, count: route.length });
  const jump = (stageId: string) => {
    setShowsLessons(false);
    onJump(stageId);
  };
  return (
    <>
      <IconButton icon={X} label={t('player.exit')} onPress={onExit} />
      <Touchable
        aria-label={t('player.showLessons', { position })}
        onPress={() => setShowsLessons(true)}
        style={styles.progress}
      >
        <View style={styles.position}>
          <Typography size="caption" weight="bold">
            {position}
          </Typography>
          <ChevronDown size={16} color={colors.white} />
        </View>
        <ProgressBar fraction={number / route.length} label={position} />
      </Touchable>
      <Pill>
        <IconButton
          bare
          icon={isMuted ? VolumeX : Volume2}
          label={t(isMuted ? 'player.unmute' : 'player.mute')}
          onPress={() => setMuted(!isMuted)}
        />
        <IconButton
          bare
          icon={RotateCcw}
          label={t('player.restartStage')}
          onPress={() => jump(run.stageId)}
        />
      </Pill>
      {showsLessons && (
        <Sheet
          title={t('course.lesson.heading')}
          onClose={() => setShowsLessons(false)}
        >
          <LessonChoices
            outline={outline}
            currentStageId={run.stageId}
            onChoose={jump}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    flex: 1,
    justifyContent: 'center',
    gap: 3,
    minHeight: sizes.touch,
    paddingHorizontal: space.gutter,
    paddingVertical: space.hair,
    borderRadius: radii.card,
    backgroundColor: colors.glass,
  },
  position: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
