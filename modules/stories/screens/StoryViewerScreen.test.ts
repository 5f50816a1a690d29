import { listStoriesRoute, markStorySeenRoute } from '@balam/contract/stories';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '@/tests/support/app/interactions';
import { createTestApp } from '@/tests/support/app/testApp';
import { STORY } from '@/tests/support/records';

let app;
beforeEach(async () => {
  app = createTestApp();
  app.api.setResponse(listStoriesRoute, { items: [{ ...STORY, isSeen: false }] });
  app.api.setResponse(markStorySeenRoute);
  await app.launchSignedIn();
  await pressButton(STORY.title);
});

it('marks an opened story as seen', async () => {
  await waitFor(() =>
    expect(app.api.listRequests(markStorySeenRoute)).toMatchObject([
      { url: '/stories/story-1/seen' },
    ]),
  );
});

it('shows the next page on a tap', async () => {
  await pressButton('Next page');

  expect(await screen.findByText('Second page')).toBeOnTheScreen();
});

it('returns to Home after the last page', async () => {
  await pressButton('Next page');
  await pressButton('Next page');

  expect(await screen.findByText('Today’s lunch')).toBeOnTheScreen();
});
