import { describeScreens } from './describeScreens.ts';
import {
  createChildOfStoppedFeed,
  createChildWithMoneyIncidents,
  createLargeFamily,
  createSampleSiblings,
} from './families.ts';
import { chainSteps, findText, pressControl, restartOffline, simulateAction } from './steps.ts';

const openHome = findText('home:lunch.title');

function failRequests({ page }) {
  return page.route('**/api/**', (route) =>
    route.fulfill({ status: 500, json: { code: 'INTERNAL_ERROR', message: '' } }),
  );
}

describeScreens(() => [], { 'home-empty': findText('children:empty.title') });

describeScreens(createSampleSiblings, {
  home: openHome,
  'home-missed': chainSteps(
    openHome,
    simulateAction('withholdEntry'),
    ({ page }) => page.reload(),
    findText('attendance:status.missed'),
  ),
});

describeScreens(createChildOfStoppedFeed, {
  'home-delayed': findText('attendance:status.delayed'),
});

describeScreens(createChildWithMoneyIncidents, {
  'home-refused': findText('home:refusedPurchase'),
  'home-refunded': ({ page }) => page.getByText(/^\+10\s₽/).scrollIntoViewIfNeeded(),
});

describeScreens(createLargeFamily, {
  'home-large-balance': openHome,
  'home-negative': pressControl('radio', /^Гөлчәчәк/),
  'home-error': chainSteps(openHome, failRequests, pressControl('radio', /^Тимур/)),
  'home-offline': chainSteps(openHome, restartOffline, findText('topUps:offline')),
});
