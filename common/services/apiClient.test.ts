import { refreshSessionRoute } from '@balam/contract/auth';
import { getProfileRoute } from '@balam/contract/profile';
import { AxiosError } from 'axios';
import { FakeApi, FakeApiError } from '@/dev/fakes/fakeApi';
import { FakeStorage } from '@/dev/fakes/fakeStorage';
import { setPhoneTime } from '@/tests/support/app/phoneTime';
import { PARENT, TOKENS, UNAUTHORIZED } from '@/tests/support/app/responses';
import { ApiClient } from './apiClient';
import { buildRequest } from './apiRequest';
import { SessionStore } from './sessionStore';

const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

let api;
let sessionStore;
let onSessionRefused;

beforeEach(async () => {
  api = new FakeApi();
  api.setResponse(refreshSessionRoute, NEW_TOKENS);
  api.setHandler(getProfileRoute, ({ headers }) => {
    if (headers.Authorization !== 'Bearer access-2') throw new FakeApiError(401, UNAUTHORIZED);
    return PARENT;
  });
  onSessionRefused = jest.fn();
  sessionStore = new SessionStore(new FakeStorage());
  await sessionStore.saveSession({ ...TOKENS, id: 'session-1', refreshedAt: Date.now() });
});

function sendRequests(requestCount, adapter = api.adapter) {
  const client = new ApiClient(
    { adapter },
    { sessionStore, onSessionRefused, getLanguage: () => 'en' },
  );
  return Promise.all(
    Array.from({ length: requestCount }, () =>
      client.sendRequest(buildRequest(getProfileRoute, {})),
    ),
  );
}

it('refreshes once and retries each of five requests that get 401 together', async () => {
  expect(await sendRequests(5)).toEqual(Array(5).fill({ data: PARENT }));
  expect(api.listRequests(refreshSessionRoute)).toHaveLength(1);
});

it('refreshes an expired token before sending a request', async () => {
  await sessionStore.updateSession('session-1', { refreshedAt: Date.now() - 15 * 60_000 });

  await sendRequests(1);

  expect(api.listRequests(getProfileRoute)).toMatchObject([
    { headers: { Authorization: 'Bearer access-2' } },
  ]);
});

it('reports a refused refresh once', async () => {
  api.setError(refreshSessionRoute, 401, UNAUTHORIZED);

  await sendRequests(5);

  expect(onSessionRefused).toHaveBeenCalledTimes(1);
});

it('keeps the session when the refresh times out', async () => {
  const results = await sendRequests(1, (config) =>
    config.url === refreshSessionRoute.url
      ? Promise.reject(new AxiosError('timeout', 'ECONNABORTED'))
      : api.adapter(config),
  );

  expect(results).toMatchObject([{ error: { code: 'UNREACHABLE' } }]);
  expect(onSessionRefused).not.toHaveBeenCalled();
});

it('does not restore a session that ended during the refresh', async () => {
  api.setHandler(refreshSessionRoute, () => sessionStore.removeSession().then(() => NEW_TOKENS));

  await sendRequests(1);

  expect(sessionStore.getSession()).toBeNull();
});

it("reports a proxy's error page as unreachable", async () => {
  const results = await sendRequests(1, (config) =>
    Promise.reject(
      new AxiosError('Bad gateway', '', config, null, { status: 502, data: '<html>', headers: {} }),
    ),
  );

  expect(results).toMatchObject([{ error: { code: 'UNREACHABLE' } }]);
});

it('retries a read whose response waited while the app was suspended', async () => {
  api.setHandler(getProfileRoute, () => {
    setPhoneTime(Date.now() + 5 * 60_000);
    api.setResponse(getProfileRoute, { ...PARENT, language: 'tt' });
    return PARENT;
  });

  expect(await sendRequests(1)).toMatchObject([{ data: { language: 'tt' } }]);
});

it('times out a request after 10 s', async () => {
  const adapter = jest.fn(api.adapter);

  await sendRequests(1, adapter);

  expect(adapter.mock.calls[0][0].timeout).toBe(10_000);
});
