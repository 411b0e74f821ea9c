import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AlignmentMark } from '../../course/types';
import { useErrorText } from '../../hooks/common/useErrors';
import type { StageHandle } from '../../hooks/stage/StageHandle';
import { useSurfacePicking } from '../../hooks/stage/useSurfacePicking';
import type { MarkPoints } from '../../scene/anchor';
import type { Vec3 } from '../../scene/types';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { DockCard } from './DockCard';
import { MarkPhoto } from './MarkPhoto';

interface MarkTappingProps {
  handle: StageHandle;
  courseId: string;
  marks: readonly [AlignmentMark, AlignmentMark];
  /** Throws a UserError to refuse the points, which are then asked for again. */
  onPoints(points: MarkPoints): void;
  leave: { label: string; onPress(): void };
}

// Asks for two points on the real equipment, one after the other.
export function MarkTapping({
  handle,
  courseId,
  marks,
  onPoints,
  leave,
}: MarkTappingProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [first, setFirst] = useState<Vec3 | null>(null);
  const [refusal, setRefusal] = useState<unknown>(null);

  function takePoint(point: Vec3) {
    setFirst(first ? null : point);
    setRefusal(null);
    try {
      if (first) {
        onPoints([first, point]);
      }
    } catch (error) {
      setRefusal(error);
    }
  }
  const { hasSurface, pickAtReticle } = useSurfacePicking(
    handle,
    takePoint,
    first ? [first] : [],
  );
  const { hint, photoAssetId } = marks[first ? 1 : 0];

  return (
    <DockCard
      title={t('stage.marks.tap', { number: first ? 2 : 1 })}
      message={[hint, !hasSurface && t('stage.anchor.searching.message')]
        .filter(Boolean)
        .join('\n')}
      picture={
        photoAssetId && <MarkPhoto courseId={courseId} assetId={photoAssetId} />
      }
    >
      {refusal !== null && (
        <Banner icon={Ruler} tone="wrong" message={errorText(refusal)} />
      )}
      <ButtonRow>
        <Button
          variant="glass"
          {...(first
            ? { label: t('stage.marks.again'), onPress: () => setFirst(null) }
            : leave)}
        />
        <Button
          variant="primary"
          label={t('stage.marks.atRing')}
          disabled={!hasSurface}
          onPress={pickAtReticle}
        />
      </ButtonRow>
    </DockCard>
  );
}
