import { schoolRecordSchema } from '@balam/contract/children';
import type { Feature } from '../../feature.ts';
import { createUpsertStream } from '../feed/upsertStream.ts';
import { childrenStream } from './childrenStream.ts';
import { linkRevocationsStream } from './revocations.ts';
import { registerChildRoutes } from './routes.ts';

const schoolsStream = createUpsertStream({
  name: 'schools',
  recordSchema: schoolRecordSchema,
  table: 'schools',
  keyColumns: ['id'],
  buildRow: (record) => record,
});

export const childrenFeature: Feature = {
  registerRoutes: registerChildRoutes,
  feedStreams: [schoolsStream, childrenStream, linkRevocationsStream],
};
