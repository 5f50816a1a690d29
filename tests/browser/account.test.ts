import { SAMPLE_CHILDREN } from '../../dev/sample-data/children.ts';
import { generatePhone, readSmsCode } from '../support/backend/client.ts';
import { describeScreens } from './describeScreens.ts';
import { createOnlyChild } from './families.ts';
import { chainSteps, findText, openFromMoreTab, openTab, pressButton, typeText } from './steps.ts';

const { cardNumber, birthDate } = SAMPLE_CHILDREN[2];

async function requestCode(preview) {
  const phone = generatePhone();
  await preview.typeText('auth:phone.label', phone.slice(2));
  await preview.pressControl('button', 'auth:phone.submit');
  await preview.findText('auth:code.title');
  return phone;
}

async function submitCode(preview) {
  await preview.typeText('auth:code.label', await readSmsCode(await requestCode(preview)));
  await preview.findText('auth:offer.title');
}

async function restartWithoutBiometrics({ page }) {
  await page.removeAllListeners('dialog');
  await page.reload();
}

/** Answers `path` of the API with `response` and restarts the app. */
function restartWithResponse(path, response) {
  return async ({ page }) => {
    await page.route(`**/api${path}`, (route) => route.fulfill(response));
    await page.reload();
  };
}

const openUnlock = chainSteps(
  submitCode,
  pressButton('auth:offer.enable'),
  findText('children:empty.title'),
  restartWithoutBiometrics,
  findText('auth:unlock.title'),
);

describeScreens(null, {
  'sign-in': typeText('auth:phone.label', '9170000000'),
  code: chainSteps(requestCode, typeText('auth:code.label', '123')),
  'biometric-offer': submitCode,
  unlock: openUnlock,
  'unlock-by-code': chainSteps(
    openUnlock,
    pressButton('auth:unlock.submit'),
    pressButton('auth:unlock.submit'),
    pressButton('auth:phone.submit'),
    findText('auth:limits.resendTooSoon'),
  ),
});

const typeCardNumber = chainSteps(
  pressButton('children:addChild'),
  typeText('children:form.cardNumber', cardNumber),
);

describeScreens(() => [], {
  'add-child': chainSteps(typeCardNumber, pressButton('children:form.submit')),
  'child-added': chainSteps(
    typeCardNumber,
    typeText('children:form.birthDate', birthDate),
    pressButton('children:form.submit'),
    findText('common:done'),
  ),
});

const openChildSettings = chainSteps(openFromMoreTab('Settings'), pressButton(/^Алия Сафина/));

describeScreens(createOnlyChild, {
  more: openTab('More'),
  settings: openFromMoreTab('Settings'),
  help: openFromMoreTab('Help'),
  'account-deleted': chainSteps(
    openFromMoreTab('Settings'),
    pressButton('settings:deleteAccount.label'),
    pressButton('settings:deleteAccount.confirm'),
    findText('auth:reasons.accountDeleted'),
  ),
  update: chainSteps(
    restartWithResponse('/children', { status: 426, json: { code: 'APP_OUTDATED', message: '' } }),
    findText('help:update.title'),
  ),
  crash: chainSteps(
    restartWithResponse('/children', { json: { items: [{}] } }),
    findText('help:crash.title'),
  ),
  'child-settings': openChildSettings,
  confirmation: chainSteps(openChildSettings, pressButton('settings:removeChild.label')),
});
