import { readFileSync } from 'node:fs';
import path from 'node:path';
import { get } from 'es-toolkit/compat';
import { createClient, createParent, getBackendUrls } from '../support/backend/client.ts';

/** A Thursday after lunch, late enough in the month to fill the tables. */
export const PREVIEW_NOW = '2027-01-21T12:41:00+03:00';

export const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');

/** Serves the exported files, and forwards `/<service>/…` to that service of the backend. */
async function handleRoute(route) {
  const { pathname, search } = new URL(route.request().url());
  const [, service, ...segments] = pathname.split('/');
  const serviceUrl = getBackendUrls()[service];
  if (serviceUrl) {
    // A request that is in flight when the test ends fails with its page.
    return route
      .fetch({ url: `${serviceUrl}/${segments.join('/')}${search}` })
      .then((response) => route.fulfill({ response }))
      .catch(() => {});
  }
  return route.fulfill({
    path: path.join(
      PREVIEW_DIRECTORY,
      'dist',
      service ? decodeURIComponent(pathname) : 'index.html',
    ),
  });
}

/** Opens the preview, signed in as a new parent of `children` when they are given. */
export async function openPreview(page, language, children, afterLinking) {
  const { control: origin } = getBackendUrls();
  const storage = { language };
  if (children) {
    const { session } = await createParent(children, language);
    await afterLinking?.();
    Object.assign(storage, {
      installed: '1',
      'session.v1': JSON.stringify({
        ...session,
        id: 'session-1',
        refreshedAt: 0,
        isBiometricEnabled: false,
      }),
    });
  }
  await page.addInitScript(
    (items) => localStorage.length === 0 && Object.assign(localStorage, items),
    storage,
  );
  // The preview's biometric prompt is a confirm dialog.
  page.on('dialog', (dialog) => dialog.accept());
  await page.clock.setSystemTime((await createClient('control').get('/time')).data);
  await page.route(`${origin}/**`, handleRoute);
  await page.goto(origin);

  /** Returns a pattern for the text of a key such as `auth:phone.title`. */
  function buildPattern(key) {
    if (key instanceof RegExp) return key;
    const [namespace, keyPath] = key.split(':');
    const resource = JSON.parse(
      readFileSync(path.join(ROOT_DIRECTORY, `i18n/resources/${language}/${namespace}.json`)),
    );
    return new RegExp(
      `^${get(resource, keyPath)
        .replace(/{{\w+}}/g, '.*')
        .replace(/\s/g, '\\s')}`,
    );
  }

  return {
    page,
    findText: (key) => page.getByText(buildPattern(key)).first().waitFor(),
    async pressControl(role, key) {
      await page
        .getByRole(role, { name: buildPattern(key) })
        .first()
        .click();
      // The app would take a next click at the same point for the second tap of a double tap.
      await page.clock.fastForward(500);
    },
    typeText: (key, text) => page.getByRole('textbox', { name: buildPattern(key) }).fill(text),
  };
}
