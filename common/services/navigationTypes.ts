import type { Story } from '@balam/contract/stories';
import type { TopUpRequest } from '@balam/contract/topUps';
import type { Transaction } from '@balam/contract/transactions';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthStackParams = {
  PhoneSignIn: undefined;
  CodeEntry: { phone: string; resendAt: number };
};

export type TabParams = {
  Home: undefined;
  /** `date` is the day whose sheet is open. */
  Attendance: { month?: string; date?: string } | undefined;
  Expenses: { month?: string } | undefined;
  Diary: undefined;
  More: undefined;
};

export type MainStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  AddChild: undefined;
  Inbox: undefined;
  PlannedAbsence: { childId: string; date: string };
  TopUp: Partial<TopUpRequest> & { childId: string };
  Payment: { topUpId: string };
  FoodBans: { menuItemId: string } | undefined;
  Library: undefined;
  Clubs: undefined;
  ClubDetail: { clubId: string };
  NewBooking: { clubId: string };
  Bookings: undefined;
  StoryViewer: { story: Story };
  Settings: undefined;
  Help: undefined;
  ChildSettings: { childId: string };
  /** A transaction never changes, so with `transaction` the screen needs no request. */
  TransactionDetail: { childId: string; transactionId: string; transaction?: Transaction };
};

export type AuthScreenProps<Name extends keyof AuthStackParams> = NativeStackScreenProps<
  AuthStackParams,
  Name
>;
export type MainScreenProps<Name extends keyof MainStackParams> = NativeStackScreenProps<
  MainStackParams,
  Name
>;
export type TabScreenProps<Name extends keyof TabParams> = BottomTabScreenProps<TabParams, Name>;
