import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { colors } from '../../config/theme';
import type { StageSpace } from '../../hooks/stage/useStageSpace';
import { useSurfacePicking } from '../../hooks/stage/useSurfacePicking';
import { anchorFacing } from '../../scene/anchor';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { DockCard } from './DockCard';

interface SurfaceAnchoringProps {
  space: StageSpace;
}

// Coaches the user to find a surface, and anchors the stage where they tap it.
export function SurfaceAnchoring({ space }: SurfaceAnchoringProps) {
  const { t } = useTranslation();
  const { hasSurface, pickAtReticle } = useSurfacePicking(
    space.handle,
    (surface, viewer) =>
      space.setAnchor({
        transform: anchorFacing(surface, viewer),
        isConfirmed: true,
      }),
  );
  const step = hasSurface ? 'found' : 'searching';
  return (
    <DockCard
      title={t(`stage.anchor.${step}.title`)}
      message={t(`stage.anchor.${step}.message`)}
      picture={<ScanLine size={36} color={colors.accent} />}
    >
      <ButtonRow>
        <Button
          variant="glass"
          label={t('stage.anchor.usePreview')}
          onPress={() => space.setMode('preview')}
        />
        <Button
          variant="primary"
          label={t('stage.anchor.placeHere')}
          disabled={!hasSurface}
          onPress={pickAtReticle}
        />
      </ButtonRow>
    </DockCard>
  );
}
