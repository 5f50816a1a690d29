import { createClient } from '../support/backend/client.ts';

// A step acts on the preview. `key` is a translation key such as `auth:phone.title`, or a pattern.

export function chainSteps(...steps) {
  return async (preview) => {
    for (const step of steps) await step(preview);
  };
}

export function pressControl(role, key) {
  return (preview) => preview.pressControl(role, key);
}

export function pressButton(key) {
  return pressControl('button', key);
}

export function typeText(key, text) {
  return (preview) => preview.typeText(key, text);
}

export function findText(key) {
  return (preview) => preview.findText(key);
}

export function openTab(name) {
  return pressControl('tab', `navigation:tabs.${name}`);
}

export function openFromMoreTab(name) {
  return chainSteps(openTab('More'), pressButton(`navigation:screens.${name}`));
}

export async function restartOffline({ page }) {
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
}

/** Presses a button of the simulator's page for the first child. */
export function simulateAction(action) {
  return ({ children: [child] }) =>
    createClient('simulator').post('/events', {
      action,
      childId: child.id,
      date: '2027-01-21',
      time: '12:10',
      menuItemId: '',
    });
}
