import { expect, test } from '@playwright/test';
import {
  createChild,
  generatePhone,
  getBackendUrls,
  readSmsCode,
} from '../support/backend/client.ts';
import { openPreview } from './preview.ts';

test("an entry sent from the simulator's page reaches a new parent", async ({ page, context }) => {
  const child = await createChild();
  const phone = generatePhone();
  const { pressControl, typeText } = await openPreview(page, 'en');
  await typeText('auth:phone.label', phone);
  await pressControl('button', 'auth:phone.submit');
  await page.getByText('Enter the code').waitFor();
  await typeText('auth:code.label', await readSmsCode(phone));
  await pressControl('button', 'auth:offer.skip');
  await pressControl('button', 'children:addChild');
  await typeText('children:form.cardNumber', child.cardNumber);
  await typeText('children:form.birthDate', child.birthDate);
  await pressControl('button', 'children:form.submit');
  await pressControl('button', 'common:done');
  await page.getByText('No entry recorded today').waitFor();

  const simulatorPage = await context.newPage();
  await simulatorPage.goto(getBackendUrls().simulator);
  const childSection = simulatorPage.locator('section', { hasText: child.cardNumber });
  await childSection.getByLabel('School time').fill('07:58');
  await childSection.getByRole('button', { name: 'Entry', exact: true }).click();
  await page.reload();

  await expect(page.getByText('At school since 07:58')).toBeVisible();
});
