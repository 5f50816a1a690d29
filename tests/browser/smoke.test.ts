import { expect, test } from '@playwright/test';
import {
  createPupil,
  generatePhone,
  getBackendUrls,
  readSmsCode,
} from '../support/backend/client.ts';
import { openPreview } from './preview.ts';

test("an entry sent from the simulator's page reaches a new parent", async ({ page, context }) => {
  const pupil = await createPupil();
  const phone = generatePhone();
  const { pressControl, typeText } = await openPreview(page, 'en');
  await typeText('auth:phone.label', phone);
  await pressControl('button', 'auth:phone.submit');
  await page.getByText('Enter the code').waitFor();
  await typeText('auth:code.label', await readSmsCode(phone));
  await pressControl('button', 'auth:offer.skip');
  await pressControl('button', 'children:addChild');
  await typeText('children:form.cardNumber', pupil.cardNumber);
  await typeText('children:form.birthDate', pupil.birthDate);
  await pressControl('button', 'children:form.submit');
  await pressControl('button', 'common:done');
  await page.getByText('No entry recorded today').waitFor();

  const simulatorPage = await context.newPage();
  await simulatorPage.goto(getBackendUrls().simulator);
  const pupilSection = simulatorPage.locator('section', { hasText: pupil.cardNumber });
  await pupilSection.getByLabel('School time').fill('07:58');
  await pupilSection.getByRole('button', { name: 'Entry' }).click();
  await page.reload();

  await expect(page.getByText('At school since 07:58')).toBeVisible();
});
