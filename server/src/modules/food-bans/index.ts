import { menuItemRecordSchema } from '@balam/contract/foodBans';
import type { Feature } from '../../feature.ts';
import { createOperatorConsumer } from '../../outbox/operatorOutbox.ts';
import { createUpsertStream } from '../feed/upsertStream.ts';
import { sendBanList } from './bans.ts';
import { registerFoodBanRoutes } from './routes.ts';

const menuItemsStream = createUpsertStream({
  name: 'menu-items',
  recordSchema: menuItemRecordSchema,
  table: 'menuItems',
  keyColumns: ['id'],
  reference: { column: 'schoolId', table: 'schools' },
  buildRow: (record) => record,
});

export const foodBansFeature: Feature = {
  registerRoutes: registerFoodBanRoutes,
  feedStreams: [menuItemsStream],
  createOutboxConsumers: () => [createOperatorConsumer('bans', sendBanList)],
};
