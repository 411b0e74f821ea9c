import { LRUCache } from 'lru-cache';
import type { DataSource } from 'typeorm';
import { MEGABYTE } from '../../../src/course/limits';
import { readDocument } from '../database/readDocument';
import { MINUTE } from '../time';
import { linkRevoked, type OpenLink } from './openLink';
import { Snapshots } from './tables';

/**
 * Returns a reader of published documents. A class that opens a link together causes one read
 * and shares one buffer. Entries are named by version, so none is ever stale.
 */
export function createSnapshotCache(
  database: DataSource,
): (link: OpenLink) => Promise<Buffer> {
  const documents = new LRUCache<string, Buffer, string>({
    maxSize: 64 * MEGABYTE,
    sizeCalculation: document => document.length,
    ttl: 10 * MINUTE,
    ttlAutopurge: true,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: code }) {
      const document = await readDocument(database.manager, Snapshots, {
        code,
      });
      if (!document) {
        throw linkRevoked();
      }
      return document;
    },
  });
  return ({ code, version }) =>
    documents.forceFetch(`${code} ${version}`, { context: code });
}
