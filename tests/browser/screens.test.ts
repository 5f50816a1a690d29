import { test } from '@playwright/test';
import { SAMPLE_PUPILS } from '../../dev/sample-data/pupils.ts';
import { generatePhone, readSmsCode } from '../support/backend/client.ts';
import { captureScreen, openPreview } from './preview.ts';

const VARIANTS = [
  { language: 'ru', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { language: 'tt', colorScheme: 'dark', viewport: { width: 320, height: 692 } },
];

for (const { language, ...options } of VARIANTS) {
  test.describe(`screens in ${language} have named controls of 44 points`, () => {
    test.use(options);

    test('sign-in and linking', async ({ page }) => {
      const phone = generatePhone();
      const { pressControl, typeText } = await openPreview(page, language);
      await typeText('auth:phone.label', phone.slice(2));
      await captureScreen(page, `${language}/sign-in`);
      await pressControl('button', 'auth:phone.submit');
      await typeText('auth:code.label', '123');
      await captureScreen(page, `${language}/code`);
      await typeText('auth:code.label', await readSmsCode(phone));
      await page.getByRole('tablist').waitFor();
      await captureScreen(page, `${language}/home-empty`);
      await pressControl('button', 'children:addChild');
      await typeText('children:form.cardNumber', SAMPLE_PUPILS[2].cardNumber);
      await pressControl('button', 'children:form.submit');
      await captureScreen(page, `${language}/add-child`);
      await typeText('children:form.birthDate', SAMPLE_PUPILS[2].birthDate);
      await pressControl('button', 'children:form.submit');
      await captureScreen(page, `${language}/child-added`);
    });

    test('attendance and expenses', async ({ page }) => {
      const { pressControl } = await openPreview(page, language, SAMPLE_PUPILS.slice(0, 2));
      await pressControl('tab', 'navigation:tabs.Home');
      await captureScreen(page, `${language}/home`);
      await pressControl('tab', 'navigation:tabs.Attendance');
      await captureScreen(page, `${language}/attendance`);
      await pressControl('button', /, 4 (прохода|узу)$/);
      await captureScreen(page, `${language}/attendance-day`);
      await pressControl('button', 'common:close');
      await pressControl('tab', 'navigation:tabs.Expenses');
      await captureScreen(page, `${language}/expenses`);
      await pressControl('button', /Столовая 2/);
      await captureScreen(page, `${language}/purchase`);
    });
  });
}
