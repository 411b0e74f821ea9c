import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../config/theme';
import { useFormFactor } from '../../hooks/common/useFormFactor';
import { useCoverCrop, useCoverDraft } from '../../hooks/media/useCoverDraft';
import { usePanZoom } from '../../hooks/media/usePanZoom';
import type { CoverDraft } from '../../storage/media/cover';
import { Typography } from '../common/Typography';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { Sheet } from '../common/Sheet';
import { COVER_ASPECT } from '../course/CourseCover';
import { FramedPicture, ZoomButtons } from './FramedPicture';
import { SourceSheet } from './SourceSheet';

interface CoverPickerProps {
  onChosen(cover: CoverDraft): void;
  onClose(): void;
}

interface CropSheetProps extends CoverPickerProps {
  draft: CoverDraft;
}

const STEP = 24;
const MOVES = [
  { name: 'left', icon: ArrowLeft, x: -STEP, y: 0 },
  { name: 'up', icon: ArrowUp, x: 0, y: -STEP },
  { name: 'down', icon: ArrowDown, x: 0, y: STEP },
  { name: 'right', icon: ArrowRight, x: STEP, y: 0 },
] as const;

// Picks a photo, and then the part of it that fills a 16:9 frame.
export function CoverPicker(props: CoverPickerProps) {
  const { t } = useTranslation();
  const drafting = useCoverDraft();
  return drafting.data ? (
    <CropSheet {...props} draft={drafting.data} />
  ) : (
    <SourceSheet
      title={t('media.cover.choose')}
      videos={false}
      multiple={false}
      busy={drafting.isPending}
      onPicked={([picked]) => drafting.mutate(picked)}
      onClose={props.onClose}
    />
  );
}

function CropSheet({ draft, onChosen, onClose }: CropSheetProps) {
  const { t } = useTranslation();
  const panZoom = usePanZoom(draft.width / draft.height, 'cover');
  const crop = useCoverCrop(draft);
  // On a phone held sideways, a frame as wide as the sheet would leave no place to scroll by.
  const maxWidth = (useFormFactor().height / 2.5) * COVER_ASPECT;
  return (
    <Sheet
      title={t('media.cover.position')}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={t('media.cover.use')}
          busy={crop.isPending}
          onPress={() =>
            crop.mutate(panZoom.visiblePart(draft), {
              onSuccess: cover => onChosen(cover),
            })
          }
        />
      }
    >
      <FramedPicture
        uri={draft.uri}
        label={t('media.cover.label')}
        panZoom={panZoom}
        style={[styles.frame, { maxWidth }]}
      />
      <Typography size="small" tone="secondary" centered>
        {t('media.cover.positionHint')}
      </Typography>
      <View style={styles.controls}>
        <Pill>
          {MOVES.map(({ name, icon, x, y }) => (
            <IconButton
              key={name}
              bare
              icon={icon}
              label={t(`media.cover.move.${name}`)}
              onPress={() => panZoom.moveBy(x, y)}
            />
          ))}
        </Pill>
        <ZoomButtons panZoom={panZoom} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: '100%',
    aspectRatio: COVER_ASPECT,
    borderRadius: radii.button,
    backgroundColor: colors.thumbnail,
  },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: space.gap },
});
