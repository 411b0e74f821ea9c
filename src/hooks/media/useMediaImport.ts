import { useEffect, useRef } from 'react';
import type { PickedFile } from '../../device/pickers';
import {
  admitFiles,
  canResume,
  readmit,
  type Refusal,
} from '../../storage/media/importMedia';
import type { ShelfItem } from '../../storage/media/shelf';
import { useDevice } from '../common/useDevice';
import { useErrorText } from '../common/useErrors';
import { useToast } from '../common/useToast';
import { useCourseChanged, useCourseEdit } from '../course/useCourseData';

/** Both actions end once the tiles say Processing. The rest goes on, whichever screen is open. */
export function useMediaImport(courseId: string) {
  const device = useDevice();
  const courseChanged = useCourseChanged();
  const toast = useToast();
  const errorText = useErrorText();

  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  const announce = ({ fileName, fault }: Refusal) =>
    toast(`${fileName}: ${errorText(fault)}`, { isError: true });

  function onSettled(refusal: Refusal | null) {
    void courseChanged(courseId);
    if (refusal) {
      announce(refusal);
    }
  }

  return {
    /** Gives the files that got no tile. */
    add: useCourseEdit(courseId, async (_, picked: PickedFile[]) => {
      const { refusals, finish } = await admitFiles(device, courseId, picked);
      void finish(onSettled);
      // A picker can take so long over a large file that the sheet has been closed by now.
      if (!isOpen.current) {
        refusals.forEach(announce);
      }
      return refusals;
    }),
    /** Gives false if the file has to be picked again. */
    retry: useCourseEdit(courseId, async (_, item: ShelfItem) => {
      const isAtHand = await canResume(device.files, item);
      if (isAtHand) {
        const { finish } = await readmit(device, item);
        void finish(onSettled);
      }
      return isAtHand;
    }),
  };
}
