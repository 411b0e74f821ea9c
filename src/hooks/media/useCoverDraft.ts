import { useMutation } from '@tanstack/react-query';
import type { PixelRect } from '../../device/mediaTools';
import type { PickedFile } from '../../device/pickers';
import {
  cropCover,
  draftCover,
  type CoverDraft,
} from '../../storage/media/cover';
import { useDevice } from '../common/useDevice';
import { useShowError } from '../common/useErrors';

export function useCoverDraft() {
  const device = useDevice();
  return useMutation({
    mutationFn: (picked: PickedFile) => draftCover(device, picked),
    onError: useShowError(),
  });
}

export function useCoverCrop(draft: CoverDraft) {
  const device = useDevice();
  return useMutation({
    mutationFn: (part: PixelRect) => cropCover(device, draft, part),
    onError: useShowError(),
  });
}
