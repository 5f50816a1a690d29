import {
  getUnreadCountRoute,
  listNotificationsRoute,
  markInboxReadRoute,
  markNotificationsReadRoute,
} from '@balam/contract/notifications';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '@/tests/support/app/interactions';
import { TIMUR } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';
import { NOW } from '@/tests/support/records';

const ITEM = {
  id: 'n1',
  type: 'spend',
  childId: TIMUR.id,
  text: 'Timur spent 95 ₽',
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

it('marks everything up to the newest visible item as read', async () => {
  await pressButton('Mark all as read');

  await waitFor(() =>
    expect(app.api.listRequests(markInboxReadRoute)).toMatchObject([{ body: { newestId: 'n1' } }]),
  );
});
