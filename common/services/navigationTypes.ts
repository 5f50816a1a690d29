import type { Story } from '@balam/contract/stories';
import type { TopUpRequest } from '@balam/contract/topUps';
import type { Transaction } from '@balam/contract/transactions';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthStackParams = {
  PhoneSignIn: undefined;
  CodeEntry: { phone: string; resendAt: number };
};

export type TabParams = {
  Home: undefined;
  Attendance: { monthOffset: number } | undefined;
  Expenses: { monthOffset: number } | undefined;
  Diary: undefined;
  More: undefined;
};

export type MainStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  AddChild: undefined;
  Inbox: undefined;
  TopUp: Partial<TopUpRequest> & { childId: string };
  Payment: { topUpId: string };
  FoodBans: undefined;
  Library: undefined;
  Clubs: undefined;
  ClubDetail: { clubId: string };
  NewBooking: { clubId: string };
  Bookings: undefined;
  StoryViewer: { story: Story };
  Settings: undefined;
  ChildSettings: { childId: string };
  /** A transaction never changes, so its detail screen needs no request and works offline. */
  TransactionDetail: { transaction: Transaction };
};

export type AuthScreenProps<Name extends keyof AuthStackParams> = NativeStackScreenProps<
  AuthStackParams,
  Name
>;
export type MainScreenProps<Name extends keyof MainStackParams> = NativeStackScreenProps<
  MainStackParams,
  Name
>;
