import attendance from './attendance.json';
import auth from './auth.json';
import children from './children.json';
import clubs from './clubs.json';
import common from './common.json';
import diary from './diary.json';
import expenses from './expenses.json';
import foodBans from './foodBans.json';
import help from './help.json';
import home from './home.json';
import library from './library.json';
import navigation from './navigation.json';
import notifications from './notifications.json';
import settings from './settings.json';
import stories from './stories.json';
import topUps from './topUps.json';

export const ru = {
  attendance,
  auth,
  children,
  clubs,
  common,
  diary,
  expenses,
  foodBans,
  help,
  home,
  library,
  navigation,
  notifications,
  settings,
  stories,
  topUps,
};
