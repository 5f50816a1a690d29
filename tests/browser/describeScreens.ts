import path from 'node:path';
import { expect, test } from '@playwright/test';
import { openPreview, ROOT_DIRECTORY } from './preview.ts';

const MIN_TARGET_SIZE = 44;

const VARIANTS = {
  ru: { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  en: { colorScheme: 'light', viewport: { width: 320, height: 692 } },
  tt: { colorScheme: 'dark', viewport: { width: 320, height: 692 } },
};

/** Returns the markup of each visible control that is too small or has no name. */
function findInaccessibleControls(page) {
  return page
    .locator('[role=button], [role=tab], [role=radio], input:not([type=checkbox])')
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => !/back$/.test(control.ariaLabel))
          .filter(
            (control) =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSize ||
              !(control.ariaLabel || /[\p{L}\d]/u.test(control.textContent)),
          )
          .map((control) => control.outerHTML),
      MIN_TARGET_SIZE,
    );
}

/**
 * Declares a test for each of `screens` in each language, which saves its picture and checks its
 * controls. `screens` maps a name to the steps that open it from the first screen. The parent is
 * signed in and linked to the result of `createChildren`, or signed out when that is null.
 */
export function describeScreens(createChildren, screens) {
  for (const [language, variant] of Object.entries(VARIANTS)) {
    test.describe(`in ${language}`, () => {
      test.use(variant);

      for (const [name, openScreen] of Object.entries(screens)) {
        test(`${name} has named controls of 44 points`, async ({ page }) => {
          const children = await createChildren?.();
          await openScreen({ ...(await openPreview(page, language, children)), children });
          await expect(page.getByRole('progressbar')).toHaveCount(0);

          await page.screenshot({
            path: path.join(ROOT_DIRECTORY, `test-results/screens/${language}/${name}.png`),
            animations: 'disabled',
          });

          expect(await findInaccessibleControls(page)).toEqual([]);
        });
      }
    });
  }
}
