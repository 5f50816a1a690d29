import { listStoriesRoute, markStorySeenRoute } from '@balam/contract/stories';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openFromMoreTab, pressButton } from '@/tests/support/app/interactions';
import { createTestApp } from '@/tests/support/app/testApp';
import { STORY } from '@/tests/support/records';
import { STORAGE_KEYS } from './storageKeys';

const OTHER_STORY = { ...STORY, id: 'story-2', title: 'Road safety', isSeen: false };
const QUEUED_READ = { kind: 'story', id: STORY.id };

let app;

function listQueuedReads() {
  return JSON.parse(app.services.keyValueStorage.items[STORAGE_KEYS.queuedReads] ?? '[]');
}

function listSentUrls() {
  return [...new Set(app.api.listRequests(markStorySeenRoute).map(({ url }) => url))];
}

async function readStory({ title }) {
  await pressButton(title);
  await pressButton('Close');
}

beforeEach(async () => {
  app = createTestApp();
  app.api.setResponse(listStoriesRoute, { items: [{ ...STORY, isSeen: false }, OTHER_STORY] });
  app.api.setResponse(markStorySeenRoute);
  await app.launchSignedIn();
  await screen.findByText(STORY.title);
  app.setOnline(false);
  await readStory(STORY);
  await waitFor(() => expect(listQueuedReads()).toEqual([QUEUED_READ]));
});

it('shows only the story that was read offline as seen', () => {
  expect(screen.getByRole('button', { name: STORY.title })).not.toHaveTextContent(/New/);
  expect(screen.getByRole('button', { name: OTHER_STORY.title })).toHaveTextContent(/New/);
});

it('still shows the story as seen after a restart without a connection', async () => {
  await app.restart();

  await waitFor(() => expect(screen.getAllByText('New')).toHaveLength(1));
});

it('sends the read when the connection returns', async () => {
  app.setOnline(true);

  await waitFor(() => expect(listQueuedReads()).toEqual([]));
  expect(listSentUrls()).toEqual(['/stories/story-1/seen']);
});

it('sends the read after a restart', async () => {
  await screen.unmountAsync();
  app.api.isReachable = true;

  app.launch();

  await waitFor(() => expect(listSentUrls()).toEqual(['/stories/story-1/seen']));
});

it('reloads a list whose request started before the read arrived', async () => {
  let releaseResponse;
  const responseRelease = new Promise((resolve) => (releaseResponse = resolve));
  app.api.setHandler(listStoriesRoute, async () => {
    await responseRelease;
    app.api.setResponse(listStoriesRoute, {
      items: [{ ...STORY, title: 'Reloaded', isSeen: true }],
    });
    return { items: [{ ...STORY, isSeen: false }] };
  });
  app.setOnline(true);
  await waitFor(() => expect(listQueuedReads()).toEqual([]));

  releaseResponse();

  expect(await screen.findByText('Reloaded')).toBeOnTheScreen();
});

it('drops the read of a story that has been deleted', async () => {
  app.api.setError(markStorySeenRoute, 404, { code: 'NOT_FOUND', message: 'Not found' });

  app.setOnline(true);

  await waitFor(() => expect(listQueuedReads()).toEqual([]));
});

it('keeps the reads while the server refuses them temporarily', async () => {
  app.api.setError(markStorySeenRoute, 429, { code: 'RATE_LIMITED', message: 'Too many requests' });
  app.setOnline(true);
  await waitFor(() => expect(listSentUrls()).toHaveLength(1));

  await readStory(OTHER_STORY);

  await waitFor(() =>
    expect(listQueuedReads()).toEqual([QUEUED_READ, { kind: 'story', id: OTHER_STORY.id }]),
  );
});

it('queues a repeated read once', async () => {
  await readStory(STORY);

  expect(listQueuedReads()).toEqual([QUEUED_READ]);
});

it('stores nothing when a read is answered after sign-out', async () => {
  let releaseResponse;
  const responseRelease = new Promise((resolve) => (releaseResponse = resolve));
  app.api.setHandler(markStorySeenRoute, () => responseRelease);
  app.setOnline(true);
  await openFromMoreTab('Profile and settings');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByText('Get code');

  await act(async () => releaseResponse());

  expect(app.services.keyValueStorage.items).not.toHaveProperty(STORAGE_KEYS.queuedReads);
});
