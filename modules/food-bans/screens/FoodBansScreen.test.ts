import { allowMenuItemRoute, banMenuItemRoute, getMenuRoute } from '@balam/contract/foodBans';
import { screen, waitFor } from '@testing-library/react-native';
import { LIGHT_COLORS } from '@/common/theme/colors';
import {
  createTouchPoint,
  openFromMoreTab,
  pressButton,
  pressControl,
  typeText,
} from '@/tests/support/app/interactions';
import { freezePhoneTime, setPhoneTime } from '@/tests/support/app/phoneTime';
import { DISH, TIMUR } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';
import { buildInstant, NOW } from '@/tests/support/records';

const BAN = {
  isSynced: true,
  appliesAtSchool: true,
  createdAt: NOW,
  isCreatedByCurrentParent: true,
  lastRefusedAt: null,
};
const BANNED_DISH = { ...DISH, ban: BAN };
const BANNED_DESSERT = { ...DISH, id: 'm32', name: 'Чак-чак с мёдом', ban: BAN };

let app;
beforeEach(() => {
  app = createTestApp();
  app.api.setResponse(banMenuItemRoute);
  app.api.setResponse(allowMenuItemRoute);
});

function setMenu(...items) {
  app.api.setResponse(getMenuRoute, { items });
}

async function openMenu(...items) {
  setMenu(...items);
  await app.launchSignedIn();
  await openFromMoreTab('Food bans');
  await screen.findByText(DISH.name);
}

function findDishSwitch(state) {
  return screen.findByRole('switch', { name: DISH.name, busy: false, ...state });
}

it('lists categories that differ only in letter case as one', async () => {
  await openMenu({ ...DISH, category: 'Буфет' }, { ...BANNED_DESSERT, category: 'буфет' });

  expect(screen.getAllByText(/^буфет$/i)).toHaveLength(1);
});

it('searches without regard to case or ё', async () => {
  await openMenu(DISH, BANNED_DESSERT);

  await typeText('Search the menu', ' МЕДОМ чак ');

  expect(screen.getByRole('switch')).toHaveTextContent(/Чак-чак/);
});

it.each([
  ['Ban sent to the operator', 'primary', BAN],
  ['Banned, waiting for the next sync', 'warning', { ...BAN, isSynced: false }],
  ['This ban does not apply at the current school', 'warning', { ...BAN, appliesAtSchool: false }],
])('says "%s" in the %s colour', async (expectedText, colorRole, ban) => {
  await openMenu({ ...DISH, ban });

  expect(screen.getByText(expectedText)).toHaveStyle({ color: LIGHT_COLORS[colorRole] });
});

it('lists an unban that the operator does not have yet under Banned', async () => {
  await openMenu({ ...DISH, isUnbanPending: true });

  await pressControl('tab', 'Banned');

  expect(screen.getByRole('switch', { checked: false })).toHaveTextContent(
    /Waiting for the next sync/,
  );
});

it("switches to the sibling's menu from the header", async () => {
  await openMenu(DISH);

  await pressButton(/Aliya/);
  await pressControl('radio', /^Timur/);

  await waitFor(() => expect(app.api.listRequests(getMenuRoute).at(-1).url).toContain(TIMUR.id));
});

describe('after the first ban under Banned is switched off', () => {
  let tapElement;
  beforeEach(async () => {
    await openMenu(BANNED_DISH, BANNED_DESSERT);
    await pressControl('tab', 'Banned');
    setMenu(DISH, BANNED_DESSERT);
    freezePhoneTime();
    tapElement = createTouchPoint();
    await tapElement(await findDishSwitch());
    await findDishSwitch({ checked: false });
  });

  it('changes nothing on the second tap of a double tap', async () => {
    await tapElement(screen.getAllByRole('switch')[0]);

    expect(app.api.listRequests(allowMenuItemRoute)).toHaveLength(1);
    expect(app.api.listRequests(banMenuItemRoute)).toEqual([]);
  });

  it('restores the ban on a later tap', async () => {
    setPhoneTime(buildInstant('15:01'));

    await tapElement(screen.getAllByRole('switch')[0]);

    expect(app.api.listRequests(banMenuItemRoute)).toHaveLength(1);
  });

  it('drops its row once the tab changes', async () => {
    await pressControl('tab', 'Menu');
    await pressControl('tab', 'Banned');

    expect(screen.getByRole('switch')).toHaveTextContent(/Чак-чак/);
  });
});

it('keeps the refusal and the row of a dish that has just left the menu', async () => {
  await openMenu(DISH);
  app.api.setError(banMenuItemRoute, 422, {
    code: 'MENU_ITEM_INACTIVE',
    message: 'No longer on the menu',
  });
  setMenu();

  await pressControl('switch', DISH.name);

  await screen.findByText('Not on the menu');
  expect(screen.getByText('No longer on the menu')).toBeOnTheScreen();
  expect(await findDishSwitch({ checked: false })).toBeDisabled();
});

it('clears the error of a ban that was saved but whose response was lost', async () => {
  await openMenu(DISH);
  app.api.setLostResponse(banMenuItemRoute, () => {
    setMenu(BANNED_DISH);
    app.api.isReachable = false;
  });
  await pressControl('switch', DISH.name);
  await screen.findByText(/^No answer came/);

  app.setOnline(true);

  await findDishSwitch({ checked: true });
  await waitFor(() => expect(screen.queryByText(/^No answer came/)).not.toBeOnTheScreen());
});

it('disables bans offline and says why', async () => {
  await openMenu(DISH);

  app.setOnline(false);

  await screen.findByText('You can change bans when you are back online');
  expect(screen.getByRole('switch')).toBeDisabled();
});
