import { describeScreens } from './describeScreens.ts';
import { createLargeFamily, createOnlyChild, createSampleSiblings } from './families.ts';
import {
  chainSteps,
  findText,
  openFromMoreTab,
  openTab,
  pressButton,
  pressControl,
  restartOffline,
} from './steps.ts';

const openExpenses = openTab('Expenses');

describeScreens(createSampleSiblings, {
  expenses: openExpenses,
  purchase: chainSteps(openExpenses, pressButton(/Столовая 2/)),
});

describeScreens(createLargeFamily, {
  'expenses-empty': openExpenses,
  'expenses-large': chainSteps(pressControl('radio', /^Гөлчәчәк/), openExpenses),
  'expenses-not-cached': chainSteps(findText('home:lunch.title'), restartOffline, openExpenses),
});

describeScreens(createOnlyChild, {
  'food-bans': chainSteps(openFromMoreTab('FoodBans'), pressControl('switch', /^Чак-чак/)),
});
