import { banMenuItemRoute, getMenuRoute } from '@balam/contract/foodBans';
import { screen } from '@testing-library/react-native';
import { openFromMoreTab, pressControl, typeText } from '@/tests/support/app/interactions';
import { createTestApp } from '@/tests/support/app/testApp';
import { MENU_ITEM, NOW } from '@/tests/support/records';

const BAN = {
  isSynced: false,
  createdAt: NOW,
  isCreatedByCurrentParent: true,
  lastRefusedAt: null,
};

let app;
beforeEach(async () => {
  app = createTestApp();
  app.api.setResponse(getMenuRoute, {
    items: [
      { ...MENU_ITEM, ban: null },
      { ...MENU_ITEM, id: 'm32', name: 'Чак-чак с мёдом', ban: BAN },
    ],
  });
  await app.launchSignedIn();
  await openFromMoreTab('Food bans');
  await screen.findByText(MENU_ITEM.name);
});

it('searches without regard to case or ё', async () => {
  await typeText('Search the menu', ' МЕДОМ чак ');

  expect(screen.getByRole('switch')).toHaveTextContent(/Чак-чак/);
});

it('says that the operator does not have a new ban yet', () => {
  expect(screen.getByRole('switch', { checked: true })).toHaveTextContent(
    /Banned, waiting for the next sync/,
  );
});

it('leaves the switch off when the server refuses the ban', async () => {
  app.api.setError(banMenuItemRoute, 422, {
    code: 'MENU_ITEM_INACTIVE',
    message: 'No longer on the menu',
  });

  await pressControl('switch', /Buckwheat/);

  await screen.findByText('No longer on the menu');
  expect(screen.getByRole('switch', { name: /Buckwheat/ })).not.toBeChecked();
});

it('disables bans offline and says why', async () => {
  app.setOnline(false);

  await screen.findByText('You can change bans when you are back online');
  expect(screen.getByRole('switch', { name: /Buckwheat/ })).toBeDisabled();
});
