import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StageSpace } from '../../hooks/stage/useStageSpace';
import { nudgeAnchor, type Nudge } from '../../scene/anchor';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { DockCard } from './DockCard';

interface AnchorNudgingProps {
  space: StageSpace;
}

const STEP = 0.005;

const NUDGES = [
  { name: 'left', icon: ArrowLeft, move: [-STEP, 0, 0] },
  { name: 'away', icon: ArrowUp, move: [0, 0, -STEP] },
  { name: 'up', icon: ChevronsUp, move: [0, STEP, 0] },
  { name: 'anticlockwise', icon: RotateCcw, turn: 1 },
  { name: 'right', icon: ArrowRight, move: [STEP, 0, 0] },
  { name: 'nearer', icon: ArrowDown, move: [0, 0, STEP] },
  { name: 'down', icon: ChevronsDown, move: [0, -STEP, 0] },
  { name: 'clockwise', icon: RotateCw, turn: -1 },
] as const satisfies (Nudge & { name: string; icon: LucideIcon })[];

// The last step of lining up: small corrections, with the stage already in place.
export function AnchorNudging({
  space: { handle, setAnchor },
}: AnchorNudgingProps) {
  const { t } = useTranslation();
  async function apply(nudge: Nudge) {
    const gaze = await handle.rayAt(handle.aimingPoint());
    setAnchor(
      anchor =>
        anchor && {
          ...anchor,
          transform: nudgeAnchor(anchor.transform, nudge, gaze?.direction),
        },
    );
  }
  return (
    <DockCard title={t('stage.nudge.title')} message={t('stage.nudge.message')}>
      <Pill style={styles.pad}>
        {NUDGES.map(nudge => (
          <IconButton
            key={nudge.name}
            bare
            icon={nudge.icon}
            label={t(`stage.nudge.${nudge.name}`)}
            onPress={() => apply(nudge)}
            style={styles.key}
          />
        ))}
      </Pill>
      <Button
        variant="primary"
        label={t('stage.nudge.confirm')}
        onPress={() =>
          setAnchor(anchor => anchor && { ...anchor, isConfirmed: true })
        }
      />
    </DockCard>
  );
}

const styles = StyleSheet.create({
  pad: { flexWrap: 'wrap' },
  key: { width: '25%' },
});
