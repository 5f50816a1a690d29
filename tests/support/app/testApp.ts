import { getAttendanceRoute } from '@balam/contract/attendance';
import {
  refreshSessionRoute,
  requestCodeRoute,
  revokeSessionRoute,
  verifyCodeRoute,
} from '@balam/contract/auth';
import { listChildrenRoute } from '@balam/contract/children';
import { getHealthRoute } from '@balam/contract/health';
import {
  getUnreadCountRoute,
  markInboxReadRoute,
  markNotificationsReadRoute,
  registerPushTokenRoute,
} from '@balam/contract/notifications';
import { updateProfileRoute } from '@balam/contract/profile';
import { getSpendingRoute } from '@balam/contract/spending';
import { listStoriesRoute } from '@balam/contract/stories';
import { getSummaryRoute } from '@balam/contract/summary';
import { listTransactionsRoute } from '@balam/contract/transactions';
import { act } from '@testing-library/react-native';
import { FakeApi } from '@/dev/fakes/fakeApi';
import { createFakeDeviceServices } from '@/dev/fakes/fakeDeviceServices';
import { launchApp, storeSession } from './interactions';
import {
  ALIYA,
  buildDay,
  buildMonth,
  buildSummary,
  PARENT,
  SPENDING,
  TIMUR,
  TOKENS,
} from './responses';

function createDefaultApi() {
  const api = new FakeApi();
  api.setResponse(getHealthRoute, { status: 'ok' });
  api.setResponse(requestCodeRoute, { resendAfterSeconds: 60 });
  api.setResponse(verifyCodeRoute, { ...TOKENS, parent: PARENT });
  api.setResponse(refreshSessionRoute, TOKENS);
  api.setResponse(revokeSessionRoute);
  api.setHandler(updateProfileRoute, ({ body }) => ({ ...PARENT, ...body }));
  api.setResponse(listChildrenRoute, { items: [ALIYA, TIMUR] });
  api.setResponse(getSummaryRoute, buildSummary());
  api.setResponse(getAttendanceRoute, buildMonth([buildDay()]));
  api.setResponse(listTransactionsRoute, { items: [], nextCursor: null });
  api.setResponse(getUnreadCountRoute, { unreadCount: 0 });
  api.setResponse(markNotificationsReadRoute);
  api.setResponse(markInboxReadRoute);
  api.setResponse(registerPushTokenRoute);
  api.setResponse(getSpendingRoute, SPENDING);
  api.setResponse(listStoriesRoute, { items: [] });
  return api;
}

/** The whole app in English on fakes, for a parent of ALIYA and TIMUR. */
export function createTestApp() {
  const app = {
    api: createDefaultApi(),
    services: createFakeDeviceServices(),
    setOnline(isOnline) {
      app.api.isReachable = isOnline;
      act(() => app.services.connectivity.setConnected(isOnline));
    },
    /** Lists ALIYA with `fields` changed, beside TIMUR. */
    setFirstChild(fields) {
      app.api.setResponse(listChildrenRoute, { items: [{ ...ALIYA, ...fields }, TIMUR] });
    },
    launch() {
      app.restart = launchApp(app.services, { adapter: app.api.adapter });
    },
    async launchSignedIn(session = {}) {
      await storeSession(app.services, { ...TOKENS, ...session });
      app.launch();
    },
  };
  return app;
}
