import { menuItemRecordSchema } from '@balam/contract/foodBans';
import type { Feature } from '../../infrastructure/feature.ts';
import { createUpsertStream } from '../../infrastructure/feed/upsertStream.ts';
import { createOperatorConsumer } from '../../infrastructure/outbox/operatorOutbox.ts';
import { sendBanList } from './bans.ts';
import { registerFoodBanRoutes } from './routes.ts';

const menuItemsStream = createUpsertStream({
  name: 'menu-items',
  recordSchema: menuItemRecordSchema,
  table: 'menuItems',
  keyColumns: ['schoolId', 'id'],
  reference: { column: 'schoolId', table: 'schools' },
  deletion: { setColumns: { active: false } },
  buildRow: (record) => record,
});

export const foodBansFeature: Feature = {
  registerRoutes: registerFoodBanRoutes,
  feedStreams: [menuItemsStream],
  createOutboxConsumers: () => [createOperatorConsumer('bans', sendBanList)],
};
