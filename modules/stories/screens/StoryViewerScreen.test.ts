import { listStoriesRoute, markStorySeenRoute } from '@balam/contract/stories';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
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

async function failImage() {
  fireEvent(await screen.findByTestId('story-image'), 'error', {
    nativeEvent: { error: 'HTTP 404' },
  });
}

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

it('shows the next page on a tap on the caption', async () => {
  await pressButton('First page');

  expect(await screen.findByText('Second page')).toBeOnTheScreen();
});

it('mounts a new scroll view for each caption, so that it starts at its top', async () => {
  const firstCaption = await screen.findByTestId('story-caption');

  await pressButton('Next page');

  expect(screen.getByTestId('story-caption') === firstCaption).toBe(false);
});

it('says when the image fails to load', async () => {
  await failImage();

  expect(screen.getByText('The picture could not be loaded')).toBeOnTheScreen();
});

it('clears the failure on the next page', async () => {
  await failImage();

  await pressButton('Next page');

  expect(screen.queryByText('The picture could not be loaded')).toBeNull();
});
