import { describeScreens } from './describeScreens.ts';
import { createLargeFamily, getSampleSiblings } from './families.ts';
import { chainSteps, findText, pressControl, restartOffline } from './steps.ts';

const openHome = findText('home:lunch.title');

function failRequests({ page }) {
  return page.route('**/api/**', (route) =>
    route.fulfill({ status: 500, json: { code: 'INTERNAL_ERROR', message: '' } }),
  );
}

describeScreens(() => [], { 'home-empty': findText('children:empty.title') });

describeScreens(getSampleSiblings, { home: openHome });

describeScreens(createLargeFamily, {
  'home-large-balance': openHome,
  'home-negative': pressControl('radio', /^Гөлчәчәк/),
  'home-error': chainSteps(openHome, failRequests, pressControl('radio', /^Тимур/)),
  'home-offline': chainSteps(openHome, restartOffline, findText('topUps:offline')),
});
