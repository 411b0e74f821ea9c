import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { hasWayOut } from '../../playback/prospects';
import { navigatorFor } from '../../playback/route';
import type { Session } from '../../playback/session';
import { Button } from '../common/Button';
import { DockCard } from '../stage/DockCard';

interface CaptionProps {
  session: Session;
  /** Why the stage could not be loaded, if it could not. */
  failure: string | null;
  onMove(way: 'next' | 'previous' | 'skip'): void;
}

// The stage's words, and whichever ways on it allows.
export function Caption({
  session: { route, run, visit },
  failure,
  onMove,
}: CaptionProps) {
  const { t } = useTranslation();
  const skip = (
    <Button
      variant="glass"
      icon={SkipForward}
      iconAfter
      label={t('player.skip')}
      onPress={() => onMove('skip')}
    />
  );
  if (failure) {
    return (
      <DockCard title={t('common.loadFailed')} message={failure}>
        {skip}
      </DockCard>
    );
  }
  if (!visit) {
    return null;
  }
  const { stage, play } = visit;
  return (
    <DockCard title={stage.title} message={stage.instruction}>
      {stage.advanceMode === 'buttons' ? (
        <View style={styles.buttons}>
          <Button
            variant="glass"
            icon={ChevronLeft}
            label={t('player.previous')}
            disabled={route[0] === run.stageId}
            onPress={() => onMove('previous')}
            style={styles.previous}
          />
          <Button
            variant="primary"
            icon={ChevronRight}
            iconAfter
            label={t('player.next')}
            onPress={() => onMove('next')}
            style={styles.next}
          />
        </View>
      ) : (
        !hasWayOut(stage, play, navigatorFor(route, stage.id)) && skip
      )}
    </DockCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.tight },
  previous: { flex: 2 },
  next: { flex: 3 },
});
