import { describeScreens } from './describeScreens.ts';
import {
  createChildWithMoneyIncidents,
  createLargeFamily,
  createOnlyChild,
  createSampleSiblings,
} from './families.ts';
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
  'food-bans-top-item': chainSteps(
    openExpenses,
    pressButton(/ × /),
    findText('foodBans:explanation'),
  ),
});

describeScreens(createChildWithMoneyIncidents, {
  'expenses-incidents': openExpenses,
  purchase: chainSteps(openExpenses, pressButton(/11:10/)),
});

describeScreens(createLargeFamily, {
  'expenses-empty': openExpenses,
  'expenses-large': chainSteps(pressControl('radio', /^Гөлчәчәк/), openExpenses),
  'expenses-not-cached': chainSteps(findText('home:lunch.title'), restartOffline, openExpenses),
});

describeScreens(createOnlyChild, {
  'food-bans': chainSteps(
    openFromMoreTab('FoodBans'),
    pressControl('switch', /^Чак-чак/),
    ({ page }) => page.getByRole('switch', { checked: true }).waitFor(),
  ),
});
