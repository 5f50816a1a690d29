import {
  getUnreadCountRoute,
  listNotificationsRoute,
  markInboxReadRoute,
  markNotificationsReadRoute,
} from '@balam/contract/notifications';
import { screen, waitFor } from '@testing-library/react-native';
import { changeAppState, pressButton, pressControl } from '@/tests/support/app/interactions';
import { TIMUR } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';
import { buildInstant, NOW } from '@/tests/support/records';

const ITEM = {
  id: 'n1',
  type: 'spend',
  childId: TIMUR.id,
  title: 'Timur spent 95 ₽',
  detail: 'Soup',
  text: 'Timur spent 95 ₽ at 12:10. Soup',
  occurredAt: buildInstant('12:10'),
  transactionId: null,
  transactionType: 'purchase',
  accountKind: null,
  isFailedTopUp: false,
  createdAt: NOW,
  read: false,
};

let app;
beforeEach(async () => {
  app = createTestApp();
  app.api.setResponse(listNotificationsRoute, { items: [ITEM], nextCursor: null, unreadCount: 1 });
  app.api.setResponse(getUnreadCountRoute, { unreadCount: 1 });
  await app.launchSignedIn();
  await pressButton('Notifications, unread: 1');
});

it("opens a row's child and screen", async () => {
  await pressButton(/Timur spent/);

  expect(await screen.findByText('No transactions')).toBeOnTheScreen();
  expect(screen.getByLabelText('Child: Timur')).toBeOnTheScreen();
});

it('marks an opened row as read', async () => {
  await pressButton(/Timur spent/);

  await waitFor(() =>
    expect(app.api.listRequests(markNotificationsReadRoute)).toMatchObject([
      { body: { ids: ['n1'] } },
    ]),
  );
});

describe('a row that is opened offline', () => {
  beforeEach(async () => {
    await screen.findByText(ITEM.title);
    app.setOnline(false);
    await pressButton(/Timur spent/);
    await pressControl('tab', 'Home');
  });

  it('is shown as read at once, on the bell and in the inbox', async () => {
    await pressButton('Notifications');

    await screen.findByText(ITEM.title);
    expect(screen.queryAllByLabelText('New').length).toBe(0);
  });

  it('is marked on the server when the connection returns', async () => {
    app.setOnline(true);

    await waitFor(() =>
      expect(app.api.listRequests(markNotificationsReadRoute)[0]?.body).toEqual({ ids: ['n1'] }),
    );
  });
});

it('marks everything up to the newest visible item as read', async () => {
  await pressButton('Mark all as read');

  await waitFor(() =>
    expect(app.api.listRequests(markInboxReadRoute)).toMatchObject([{ body: { newestId: 'n1' } }]),
  );
});

it("shows a row's title, detail and event time", async () => {
  expect(await screen.findByRole('button', { name: /Timur spent/ })).toHaveTextContent(
    /95\s₽Soup12:10$/,
  );
});

it("orders rows by their events' times", async () => {
  const lateItem = {
    ...ITEM,
    id: 'n2',
    title: 'Timur spent 1 ₽',
    occurredAt: buildInstant('09:00'),
  };
  await screen.findByText(ITEM.title);
  app.api.setResponse(listNotificationsRoute, {
    items: [lateItem, ITEM],
    nextCursor: null,
    unreadCount: 2,
  });

  await changeAppState('active');

  await screen.findByText(lateItem.title);
  expect(screen.getAllByText(/Timur spent/)[0]).toHaveTextContent(ITEM.title);
});

it('shows a plain row for an unknown type', async () => {
  await screen.findByText(ITEM.title);
  app.api.setUncheckedResponse(listNotificationsRoute, {
    items: [{ ...ITEM, type: 'schoolClosed', title: 'School is closed', transactionType: 'fine' }],
    nextCursor: null,
    unreadCount: 1,
  });

  await changeAppState('active');

  expect(await screen.findByText('School is closed')).toBeOnTheScreen();
});
