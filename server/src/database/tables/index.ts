import type { ChildTables } from './children.ts';
import type { MoneyTables } from './money.ts';
import type { NotificationTables } from './notifications.ts';
import type { ParentTables } from './parents.ts';
import type { SchoolLifeTables } from './schoolLife.ts';

/** Every `Date` is stored in UTC. */
export interface Tables
  extends ParentTables, ChildTables, NotificationTables, MoneyTables, SchoolLifeTables {}
