import { describeScreens } from './describeScreens.ts';
import { createLargeFamily } from './families.ts';
import { chainSteps, findText, pressButton, typeText } from './steps.ts';

const openForm = pressButton('home:topUp');
const submitForm = pressButton(/300\s₽/);

function clickOnPaymentPage(text) {
  return ({ page }) => page.frameLocator('iframe').getByText(text).click();
}

describeScreens(createLargeFamily, {
  'top-up': openForm,
  'top-up-invalid': chainSteps(openForm, typeText('topUps:amount', '50')),
  payment: chainSteps(openForm, submitForm, clickOnPaymentPage('No real money')),
  'top-up-pending': chainSteps(openForm, submitForm, pressButton('common:close')),
  'top-up-unfinished-sheet': chainSteps(
    openForm,
    submitForm,
    pressButton('common:close'),
    ({ page }) => page.reload(),
    pressButton('topUps:unfinished.one'),
    findText('topUps:unfinished.hide'),
  ),
  'top-up-failed': chainSteps(
    openForm,
    submitForm,
    clickOnPaymentPage('Decline'),
    findText('topUps:failed.title'),
  ),
  'top-up-succeeded': chainSteps(
    openForm,
    submitForm,
    clickOnPaymentPage(/^Pay$/),
    findText('topUps:succeeded.balance.wallet'),
  ),
});
