import { useTranslation } from 'react-i18next';
import { stageAssetIds } from '../../course/assetUse';
import { addFragment, type Fragment } from '../../course/edits/elements';
import {
  cutOut,
  forOtherCourse,
  withNewIds,
} from '../../course/edits/fragments';
import { createStore } from '../../scene/store';
import { borrowAssets } from '../../storage/courses/borrowAssets';
import { useStore } from '../common/useStore';
import { useToast } from '../common/useToast';
import { useCourseEdit } from '../course/useCourseData';
import { useInsert } from './useInsert';
import type { Workbench } from './useWorkbench';

interface Clip extends Fragment {
  courseId: string;
}

// It outlives the editor, so that elements can be carried to any stage of any course.
const clipboard = createStore<{ clip: Clip | null }>({ clip: null });

export function useClipboard(bench: Workbench) {
  const { t } = useTranslation();
  const toast = useToast();
  const { editor } = bench;
  const { addCopy } = useInsert(bench);
  const held = useStore(clipboard, ({ clip }) => clip);
  const selection = () => cutOut(editor.stage, editor.state.get().selectedIds);

  const bringOver = useCourseEdit(
    editor.courseId,
    async (database, clip: Clip) => {
      // Tried first, so that a paste which does not fit leaves nothing on the shelf.
      addFragment(editor.stage, clip);
      addCopy(
        withNewIds(
          forOtherCourse(
            clip,
            await borrowAssets(
              database,
              clip.courseId,
              editor.courseId,
              stageAssetIds(clip),
            ),
          ),
        ),
      );
    },
  );

  return {
    duplicate: () => addCopy(withNewIds(selection())),
    copy() {
      const clip = { ...selection(), courseId: editor.courseId };
      clipboard.update({ clip });
      toast(t('editor.copied', { count: clip.elements.length }));
    },
    /** Null while nothing has been copied. */
    paste:
      held &&
      (() =>
        held.courseId === editor.courseId
          ? addCopy(withNewIds(held))
          : bringOver.mutate(held)),
  };
}
