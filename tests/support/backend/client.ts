import { randomInt, randomUUID } from 'node:crypto';
import { create as createAxios } from 'axios';
import { SAMPLE_CHILDREN } from '../../../dev/sample-data/children.ts';

// Tests share one backend, so each creates its own children and phones.

export function getBackendUrls() {
  return JSON.parse(process.env.BACKEND_URLS);
}

export function createClient(service, headers) {
  return createAxios({
    baseURL: getBackendUrls()[service],
    adapter: 'http',
    proxy: false,
    headers,
  });
}

export function postFeed(stream, ...records) {
  return createClient('control').post(`/feed/${stream}`, records);
}

export function runJob(name) {
  return createClient('control').post(`/jobs/${name}`, {});
}

export function generatePhone() {
  return `+7917${randomInt(1_000_000, 10_000_000)}`;
}

function generateIdentity() {
  return { id: randomUUID(), cardNumber: String(randomInt(10 ** 13, 10 ** 14)) };
}

export async function createChild({ wallet = 50_000, ...overrides } = {}) {
  const child = {
    ...SAMPLE_CHILDREN[0],
    ...generateIdentity(),
    openingBalances: { wallet, transport: 42_000 },
    ...overrides,
  };
  await postFeed('children', child);
  return child;
}

/** Creates a child with the names and the last weeks of `sampleChild`. */
export async function copySampleChild(sampleChild) {
  const child = { ...sampleChild, ...generateIdentity() };
  await createClient('control').post('/sample-children', { child, seed: sampleChild.id });
  return child;
}

export async function readSmsCode(phone) {
  const { data: messages } = await createClient('control').get('/sms');
  return /\d{6}/.exec(messages.findLast((message) => message.phone === phone).text)[0];
}

/** Signs a new parent in over HTTP and links `children`. Returns the session and an API client. */
export async function createParent(children, language = 'en') {
  const phone = generatePhone();
  // A distinct client address for each parent keeps the suite under the limit on codes.
  const anonymous = createClient('api', {
    'Accept-Language': language,
    'X-Forwarded-For': `127.1.${randomInt(256)}.${randomInt(256)}`,
  });
  await anonymous.post('/auth/code', { phone });
  const { data } = await anonymous.post('/auth/verify', { phone, code: await readSmsCode(phone) });

  const client = createClient('api', { Authorization: `Bearer ${data.accessToken}` });
  for (const { cardNumber, birthDate } of children) {
    await client.post('/children', { cardNumber, birthDate });
  }
  return {
    client,
    session: {
      accessToken: data.accessToken,
      refreshToken: data.refreshToken,
      parentId: data.parent.id,
      phone,
    },
  };
}
