import { schoolRecordSchema } from '@balam/contract/children';
import type { Feature } from '../../infrastructure/feature.ts';
import { createUpsertStream } from '../../infrastructure/feed/upsertStream.ts';
import { childrenStream } from './childrenStream.ts';

const schoolsStream = createUpsertStream({
  name: 'schools',
  recordSchema: schoolRecordSchema,
  table: 'schools',
  keyColumns: ['id'],
  buildRow: (record) => record,
});

export const childrenFeature: Feature = {
  feedStreams: [schoolsStream, childrenStream],
};
