import { listLoansRoute } from '@balam/contract/library';
import { screen } from '@testing-library/react-native';
import { openFromMoreTab } from '@/tests/support/app/interactions';
import { createTestApp } from '@/tests/support/app/testApp';

it('says when no book is on loan', async () => {
  const app = createTestApp();
  app.api.setResponse(listLoansRoute, { items: [] });
  await app.launchSignedIn();

  await openFromMoreTab('Library');

  expect(await screen.findByText('No books on loan')).toBeOnTheScreen();
});
