import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { PermissionName } from '../../device/permissions';
import type { PickedFile, Pickers } from '../../device/pickers';
import { useAppActive } from '../common/useAppActive';
import { useDevice } from '../common/useDevice';
import { useShowError } from '../common/useErrors';

export type PickOptions = Parameters<Pickers['fromLibrary']>[0];

export type SourceName = 'library' | 'photo' | 'video' | 'documents';

const SOURCES: Record<
  SourceName,
  {
    needs?: PermissionName;
    open(pickers: Pickers, options: PickOptions): Promise<PickedFile[]>;
  }
> = {
  library: {
    needs: 'photos',
    open: (pickers, options) => pickers.fromLibrary(options),
  },
  photo: { needs: 'camera', open: pickers => pickers.fromCamera('photo') },
  video: { needs: 'camera', open: pickers => pickers.fromCamera('video') },
  documents: {
    open: (pickers, { multiple }) => pickers.fromDocuments({ multiple }),
  },
};

const permissionKey = (name: PermissionName) => ['permission', name];

/** Looks again on each return to the foreground, since the user may have been to Settings. */
function useIsDenied(name: PermissionName): boolean {
  const { permissions } = useDevice();
  const { data } = useQuery({
    queryKey: permissionKey(name),
    queryFn: () => permissions.check(name),
    enabled: useAppActive(),
    staleTime: 0,
  });
  return data === 'denied';
}

/** Opens the system's pickers, asking for a permission when its source is first chosen. */
export function useMediaSources(
  options: PickOptions,
  onPicked: (picked: [PickedFile, ...PickedFile[]]) => void,
) {
  const { permissions, pickers } = useDevice();
  const client = useQueryClient();
  const isDenied = {
    photos: useIsDenied('photos'),
    camera: useIsDenied('camera'),
  };
  const picking = useMutation({
    async mutationFn(source: SourceName) {
      const { needs, open } = SOURCES[source];
      if (needs && (await permissions.request(needs)) === 'denied') {
        // On Android, only asking tells; a check that is under way would say otherwise.
        await client.cancelQueries({ queryKey: permissionKey(needs) });
        client.setQueryData(permissionKey(needs), 'denied');
        return [];
      }
      return open(pickers, options);
    },
    onSuccess: ([first, ...others]) => first && onPicked([first, ...others]),
    onError: useShowError(),
  });
  return {
    pick: picking.mutate,
    isPicking: picking.isPending,
    denied: (['photos', 'camera'] as const).find(name => isDenied[name]),
    /** Whoever keeps their photos from the app is offered only their files. */
    isActive(source: SourceName) {
      const { needs } = SOURCES[source];
      return !needs || !(isDenied.photos || isDenied[needs]);
    },
  };
}
