import { revokeSessionRoute } from '@balam/contract/auth';
import { listChildrenRoute } from '@balam/contract/children';
import { listGradesRoute } from '@balam/contract/diary';
import { screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '@/tests/support/app/interactions';
import { createTestApp } from '@/tests/support/app/testApp';

// The phone's storage as release 1.0.0 wrote it. Never edit these values.
const SECURE_ITEMS = {
  'session.v1':
    '{"accessToken":"stored-access","refreshToken":"stored-refresh","phone":"+79123456789","isBiometricEnabled":true,"id":"s1","parentId":"1","refreshedAt":1741089600000}',
  'pending-revocations.v1': '["ended-refresh"]',
};
const KEY_VALUE_ITEMS = {
  installed: '1',
  language: 'tt',
  'grades-view': 'bySubject',
  'response:listChildren(undefined)':
    '{"formatVersion":1,"sessionId":"s1","response":{"endpointName":"listChildren","data":{"items":[{"id":"child-1","firstName":"Aliya","lastName":"Safina","birthDate":"2015-03-04","schoolName":"School 7","schoolUtcOffsetMinutes":180,"className":"5B","cardLastDigits":"5678","balances":{"wallet":50000,"transport":42000},"lowBalanceThreshold":20000,"notify":{"entryExit":true,"spending":true,"lowBalance":true,"library":true},"otherParents":[]}]},"fulfilledTimeStamp":1741089600000}}',
};

let app;
beforeEach(() => {
  app = createTestApp();
  Object.assign(app.services.secureStorage.items, SECURE_ITEMS);
  Object.assign(app.services.keyValueStorage.items, KEY_VALUE_ITEMS);
});

it('keeps the session', async () => {
  app.launch();

  await screen.findByText('Aliya');
  expect(app.api.listRequests(listChildrenRoute)[0].headers.Authorization).toBe(
    'Bearer stored-access',
  );
});

it('keeps the biometric lock', async () => {
  const authenticateUser = jest.spyOn(app.services.biometrics, 'authenticateUser');

  app.launch();

  await waitFor(() => expect(authenticateUser).toHaveBeenCalled());
});

it('keeps the language', async () => {
  app.launch();

  expect(await screen.findByText('Бүгенге төшке аш')).toBeOnTheScreen();
});

it('keeps the diary view', async () => {
  app.api.setResponse(listGradesRoute, { items: [], averages: [] });
  app.launch();

  await pressControl('tab', 'Көндәлек');

  expect(await screen.findByText(/2024–2025/)).toBeOnTheScreen();
});

it('revokes a session that was ended offline', async () => {
  app.launch();

  await waitFor(() =>
    expect(app.api.listRequests(revokeSessionRoute)).toMatchObject([
      { body: { refreshToken: 'ended-refresh' } },
    ]),
  );
});
