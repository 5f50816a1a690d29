// A story or an inbox item can be read offline, so each read is stored until the server has it.
import { z } from 'zod';
import { parseStoredJson } from '@/common/utils/parseStoredJson';
import { api, type CacheTag } from './api';
import type { ApiRequest } from './apiRequest';
import type { KeyValueStorage, Unsubscribe } from './deviceServices';
import { getRequestError } from './requestError';
import { STORAGE_KEYS } from './storageKeys';
import type { AppThunk, ThunkDependencies } from './thunks';

/** A kind of item whose reads are queued. */
export interface ReadKind {
  /** Identifies the kind in the phone's storage, so it must not be renamed. */
  name: string;
  tag: CacheTag;
  buildReadRequest: (id: string) => ApiRequest;
  /** Marks the item as read in the cached list. It runs again before each retry. */
  markCachedItem: (id: string) => AppThunk<unknown>;
}

const readSchema = z.object({ kind: z.string(), id: z.string() });
type QueuedRead = z.infer<typeof readSchema>;

/** These mean that the item does not exist, so a retry cannot succeed. */
const FINAL_STATUSES: unknown[] = [400, 404];

const { sendRead } = api.injectEndpoints({
  endpoints: (builder) => ({
    sendRead: builder.mutation<void, ApiRequest>({ query: (request) => request }),
  }),
}).endpoints;

const queueHandlers = new Set<() => void>();
let lastUpdate: Promise<unknown> = Promise.resolve();

async function loadReads(storage: KeyValueStorage): Promise<QueuedRead[]> {
  return (
    parseStoredJson(await storage.getItem(STORAGE_KEYS.queuedReads), z.array(readSchema)) ?? []
  );
}

/** Updates run one at a time, and do nothing once the session with `sessionId` has ended. */
function updateQueue(
  { services: { keyValueStorage }, sessionStore }: ThunkDependencies,
  sessionId: string | undefined,
  operation: 'add' | 'remove',
  read: QueuedRead,
): Promise<void> {
  const update = lastUpdate.then(async () => {
    const storedReads = await loadReads(keyValueStorage);
    if (!sessionId || sessionStore.getSession()?.id !== sessionId) return;

    const reads = storedReads.filter(({ kind, id }) => kind !== read.kind || id !== read.id);
    if (operation === 'add') reads.push(read);
    await keyValueStorage.setItem(STORAGE_KEYS.queuedReads, JSON.stringify(reads));
  });
  lastUpdate = Promise.allSettled([update]);
  return update;
}

export function onReadQueued(handler: () => void): Unsubscribe {
  queueHandlers.add(handler);
  return () => void queueHandlers.delete(handler);
}

/** Shows the item as read at once. A mounted `useQueuedReads` of its kind tells the server. */
export function queueRead(kind: ReadKind, id: string): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    dispatch(kind.markCachedItem(id));
    const sessionId = dependencies.sessionStore.getSession()?.id;
    await updateQueue(dependencies, sessionId, 'add', { kind: kind.name, id });
    for (const handler of queueHandlers) handler();
  };
}

/** Rejects when a read has to be sent again. */
export function sendQueuedReads(kind: ReadKind): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    const sessionId = dependencies.sessionStore.getSession()?.id;
    const storedReads = await loadReads(dependencies.services.keyValueStorage);
    const reads = storedReads.filter((read) => read.kind === kind.name);
    if (reads.length === 0) return;

    for (const { id } of reads) dispatch(kind.markCachedItem(id));
    for (const read of reads) {
      try {
        await dispatch(
          sendRead.initiate(kind.buildReadRequest(read.id), { track: false }),
        ).unwrap();
      } catch (error) {
        if (!FINAL_STATUSES.includes(getRequestError(error)?.status)) throw error;
      }
      await updateQueue(dependencies, sessionId, 'remove', read);
    }

    // An invalidation skips a running query, whose response can predate the reads.
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    dispatch(api.util.invalidateTags([kind.tag]));
  };
}
