import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Alignment } from '../../../course/types';
import { useOverlayLayer } from '../../../hooks/common/useOverlays';
import { useSaveAlignment } from '../../../hooks/course/useLessons';
import type { StageSpace } from '../../../hooks/stage/useStageSpace';
import {
  anchorBetween,
  measureMarks,
  type MarkPoints,
} from '../../../scene/anchor';
import type { LessonRef } from '../../../storage/courses/lessons';
import { MarkTapping } from '../../stage/MarkTapping';
import { MarksSheet } from './MarksSheet';

interface MarksEditorProps {
  lesson: LessonRef;
  alignment: Alignment | null;
  space: StageSpace;
  onClose(): void;
}

const markWith = (hint: string) => ({ hint, photoAssetId: null });

// Gives a lesson its two marks: measured on the equipment, then described for the learner.
export function MarksEditor({
  lesson,
  alignment: stored,
  space,
  onClose,
}: MarksEditorProps) {
  const { t } = useTranslation();
  const [alignment, setAlignment] = useState(stored);
  const [isMeasuring, setMeasuring] = useState(false);
  const save = useSaveAlignment(lesson);
  const stopMeasuring = () => setMeasuring(false);
  useOverlayLayer(isMeasuring ? stopMeasuring : null);

  function change(next: Alignment | null) {
    setAlignment(next);
    save(next);
  }

  function startMeasuring() {
    space.setMode('ar');
    setMeasuring(true);
  }

  function takePoints(points: MarkPoints) {
    change({
      distance: measureMarks(points),
      marks: alignment?.marks ?? [markWith(''), markWith('')],
    });
    space.setAnchor({ transform: anchorBetween(points), isConfirmed: true });
    stopMeasuring();
  }

  return isMeasuring ? (
    <MarkTapping
      handle={space.handle}
      courseId={lesson.courseId}
      marks={[
        markWith(t('editor.marks.chooseFirst')),
        markWith(t('editor.marks.chooseSecond')),
      ]}
      onPoints={takePoints}
      leave={{ label: t('common.cancel'), onPress: stopMeasuring }}
    />
  ) : (
    <MarksSheet
      courseId={lesson.courseId}
      alignment={alignment}
      onChange={change}
      onMeasure={space.access === 'granted' ? startMeasuring : null}
      onClose={onClose}
    />
  );
}
