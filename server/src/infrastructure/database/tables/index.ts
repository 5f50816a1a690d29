import type { AttendanceTables } from './attendance.ts';
import type { AuthTables } from './auth.ts';
import type { ChildTables } from './children.ts';
import type { ClubTables } from './clubs.ts';
import type { DiaryTables } from './diary.ts';
import type { FoodBanTables } from './foodBans.ts';
import type { InfrastructureTables } from './infrastructure.ts';
import type { LedgerTables } from './ledger.ts';
import type { LibraryTables } from './library.ts';
import type { LinkTables } from './links.ts';
import type { NotificationTables } from './notifications.ts';
import type { ProfileTables } from './profile.ts';
import type { PushTables } from './pushes.ts';
import type { StoryTables } from './stories.ts';
import type { TopUpTables } from './topUps.ts';

/** Every `Date` is stored in UTC. */
export interface Tables
  extends
    AttendanceTables,
    AuthTables,
    ChildTables,
    ClubTables,
    DiaryTables,
    FoodBanTables,
    InfrastructureTables,
    LedgerTables,
    LibraryTables,
    LinkTables,
    NotificationTables,
    ProfileTables,
    PushTables,
    StoryTables,
    TopUpTables {}
