import type { FeedResult } from '@balam/contract/feed';
import { MAX_FEED_RECORD_COUNT } from '@balam/contract/limits';
import { chunk } from 'es-toolkit';

/** Rejects when the server fails or rejects any record. */
export type PostFeed = (stream: string, records: object[]) => Promise<void>;

export function createFeedClient(apiUrl: string, feedToken: string): PostFeed {
  return async (stream, records) => {
    for (const batch of chunk(records, MAX_FEED_RECORD_COUNT)) {
      const response = await fetch(`${apiUrl}/feed/${stream}`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${feedToken}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(batch),
      });
      if (!response.ok) {
        throw new Error(
          `POST /feed/${stream} returned ${response.status}: ${await response.text()}`,
        );
      }

      const [rejection] = ((await response.json()) as FeedResult).rejections;
      if (rejection) {
        throw new Error(`POST /feed/${stream} rejected a record: ${rejection.message}`);
      }
    }
  };
}
