import { test } from '@playwright/test';
import { SAMPLE_CHILDREN } from '../../dev/sample-data/children.ts';
import {
  createClient,
  createChild,
  generatePhone,
  readSmsCode,
} from '../support/backend/client.ts';
import { captureScreen, openPreview, VARIANTS } from './preview.ts';

const SIBLINGS = SAMPLE_CHILDREN.slice(0, 2);

for (const language of ['ru', 'tt']) {
  test.describe(`screens in ${language} have named controls of 44 points`, () => {
    test.use(VARIANTS[language]);

    test('sign-in and linking', async ({ page }) => {
      const phone = generatePhone();
      const { pressControl, typeText, findText } = await openPreview(page, language);
      await typeText('auth:phone.label', phone.slice(2));
      await captureScreen(page, `${language}/sign-in`);
      await pressControl('button', 'auth:phone.submit');
      await typeText('auth:code.label', '123');
      await captureScreen(page, `${language}/code`);
      await typeText('auth:code.label', await readSmsCode(phone));
      await findText('auth:offer.title');
      await captureScreen(page, `${language}/biometric-offer`);
      await pressControl('button', 'auth:offer.enable');
      await findText('children:empty.title');
      await captureScreen(page, `${language}/home-empty`);
      await pressControl('button', 'children:addChild');
      await typeText('children:form.cardNumber', SAMPLE_CHILDREN[2].cardNumber);
      await pressControl('button', 'children:form.submit');
      await captureScreen(page, `${language}/add-child`);
      await typeText('children:form.birthDate', SAMPLE_CHILDREN[2].birthDate);
      await pressControl('button', 'children:form.submit');
      await findText('common:done');
      await captureScreen(page, `${language}/child-added`);
      await page.removeAllListeners('dialog');
      await page.reload();
      await findText('auth:unlock.title');
      await captureScreen(page, `${language}/unlock`);
    });

    test('attendance and expenses', async ({ page }) => {
      const { pressControl, findText } = await openPreview(page, language, SIBLINGS);
      await findText('home:lunch.title');
      await captureScreen(page, `${language}/home`);
      await pressControl('button', /^Полезный перекус/);
      await captureScreen(page, `${language}/story`);
      await pressControl('button', 'common:close');
      await captureScreen(page, `${language}/home-stories`);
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

    test('diary', async ({ page }) => {
      const { pressControl } = await openPreview(page, language, SIBLINGS);
      await pressControl('tab', 'navigation:tabs.Diary');
      for (const view of ['byDay', 'bySubject']) {
        await pressControl('radio', `diary:views.${view}`);
        await captureScreen(page, `${language}/grades-${view}`);
      }
      for (const tab of ['schedule', 'homework']) {
        await pressControl('tab', `diary:tabs.${tab}`);
        await captureScreen(page, `${language}/${tab}`);
      }
    });

    test('bans, library and settings', async ({ page }) => {
      const { pressControl, goBack } = await openPreview(page, language, SIBLINGS);
      await pressControl('tab', 'navigation:tabs.More');
      await captureScreen(page, `${language}/more`);
      await pressControl('button', 'navigation:screens.FoodBans');
      await pressControl('switch', language === 'ru' ? /^Шоколадный/ : /^Чак-чак/);
      await captureScreen(page, `${language}/food-bans`);
      await goBack();
      await pressControl('button', 'navigation:screens.Library');
      await captureScreen(page, `${language}/library`);
      await goBack();
      await pressControl('button', 'navigation:screens.Settings');
      await captureScreen(page, `${language}/settings`);
      await pressControl('button', /^Алия Сафина/);
      await captureScreen(page, `${language}/child-settings`);
      await pressControl('button', 'settings:removeChild.label');
      await captureScreen(page, `${language}/confirmation`);
    });

    test('clubs and bookings', async ({ page }) => {
      const { pressControl, findText } = await openPreview(page, language, [await createChild()]);
      await pressControl('tab', 'navigation:tabs.More');
      await pressControl('button', 'navigation:screens.Clubs');
      await captureScreen(page, `${language}/clubs`);
      await pressControl('button', /^Шахматный/);
      await captureScreen(page, `${language}/club`);
      await pressControl('button', 'clubs:signUp');
      await pressControl('radio', /: [1-9]/);
      await captureScreen(page, `${language}/new-booking`);
      await pressControl('button', 'clubs:signUp');
      await findText('clubs:requested.title');
      await captureScreen(page, `${language}/booking-sent`);
      await pressControl('button', 'navigation:screens.Bookings');
      await captureScreen(page, `${language}/bookings`);
    });

    test('pushes and the inbox', async ({ page }) => {
      const child = await createChild();
      const { pressControl, findText } = await openPreview(page, language, [child]);
      await pressControl('button', 'navigation:screens.Inbox');
      await captureScreen(page, `${language}/inbox-empty`);
      await createClient('simulator').post('/events', {
        action: 'scriptedDay',
        childId: child.id,
        date: '2027-01-21',
        time: '12:10',
        menuItemId: '',
      });
      await findText(/500\s₽/);
      await captureScreen(page, `${language}/inbox`);
    });
  });
}
