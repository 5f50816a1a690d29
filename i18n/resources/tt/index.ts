import attendance from './attendance.json';
import auth from './auth.json';
import children from './children.json';
import common from './common.json';
import expenses from './expenses.json';
import foodBans from './foodBans.json';
import home from './home.json';
import navigation from './navigation.json';
import notifications from './notifications.json';
import settings from './settings.json';
import topUps from './topUps.json';

export const tt = {
  attendance,
  auth,
  children,
  common,
  expenses,
  foodBans,
  home,
  navigation,
  notifications,
  settings,
  topUps,
};
