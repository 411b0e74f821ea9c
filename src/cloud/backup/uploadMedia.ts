import { UPLOAD_PART_BYTES, type UploadState } from '../../course/api/backups';
import type { Asset } from '../../course/types';
import { UserError } from '../../course/UserError';
import { markUploaded } from '../../storage/cloud/uploads';
import { mediaPath } from '../../storage/media/mediaFiles';
import { failedWith } from '../CloudError';
import { keyOf, type Session } from '../connection';
import { moveEach, type Task } from '../Task';

const damaged = ({ fileName }: Asset) =>
  new UserError('sharing.failure.damagedHere', { name: fileName });

/** Asks what the server has, sends the rest in parts, and resolves to the file's key. */
async function uploadAsset(
  { api, device: { files } }: Session,
  asset: Asset,
  { signal }: Task,
  onBytes: (bytes: number) => void,
): Promise<string> {
  const route = `/assets/${asset.id}`;
  const path = mediaPath(files, asset);
  const headersFor = (range: string) => ({
    'Content-Type': asset.mime,
    'Content-Range': `bytes ${range}/${asset.bytes}`,
    'X-Content-SHA256': asset.sha256,
  });

  async function sendPartFrom(start: number): Promise<UploadState> {
    if ((await files.size(path)) !== asset.bytes) {
      throw damaged(asset);
    }
    const end = Math.min(start + UPLOAD_PART_BYTES, asset.bytes);
    try {
      return await api.upload(route, {
        path,
        start,
        end,
        signal,
        headers: headersFor(`${start}-${end - 1}`),
        onBytes: sent => onBytes(start + sent),
      });
    } catch (error) {
      // Another phone of this account is sending the same file.
      if (failedWith(error, 'wrong_offset')) {
        return { received: error.details.received ?? 0 };
      }
      throw failedWith(error, 'wrong_hash') ? damaged(asset) : error;
    }
  }

  // Without any body, axios would drop the Content-Type.
  const question = { headers: headersFor('*'), body: '', signal };
  let state = await api.call<UploadState>('PUT', route, question);
  while ('received' in state) {
    state = await sendPartFrom(state.received);
  }
  return state.remoteKey;
}

/** Each asset becomes "Uploaded" as soon as the server has all of it. */
export function uploadMedia(
  session: Session,
  courseId: string,
  assets: readonly Asset[],
  task: Task,
): Promise<void> {
  return moveEach(assets, task, async (asset, onBytes) => {
    const remoteKey = await uploadAsset(session, asset, task, onBytes);
    await session.device.database.batch([
      markUploaded(keyOf(session, courseId), asset.id, remoteKey),
    ]);
  });
}
