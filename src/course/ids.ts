import { v4 } from 'uuid';

declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

const ID_BYTES = 16;

// A phone pays a native call for each draw, and copying a large course takes 76,000 ids.
const pool = new Uint8Array(ID_BYTES * 512);
let used = pool.length;

export function newId(): string {
  if (used === pool.length) {
    crypto.getRandomValues(pool);
    used = 0;
  }
  used += ID_BYTES;
  return v4({ random: pool.subarray(used - ID_BYTES, used) });
}
