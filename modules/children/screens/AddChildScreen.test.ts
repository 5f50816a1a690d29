import { linkChildRoute } from '@balam/contract/children';
import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from '@/tests/support/app/interactions';
import { TIMUR } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';

let app;
beforeEach(async () => {
  app = createTestApp();
  await app.launchSignedIn();
  await pressButton('Add a child');
});

async function submitForm({ cardNumber = '9643 0000 1234 5678', birthDate = '04032015' } = {}) {
  await typeText('Card number', cardNumber);
  await typeText('Child’s birth date', birthDate);
  await pressButton('Add');
}

it('sends the card number and birth date in their wire form', async () => {
  app.api.setResponse(linkChildRoute, { child: TIMUR, linkedByAnotherParent: false });

  await submitForm();

  await screen.findByText('Timur Safin: card added');
  expect(app.api.listRequests(linkChildRoute)[0].body).toEqual({
    cardNumber: '9643000012345678',
    birthDate: '2015-03-04',
  });
});

it('says when another parent has linked the child', async () => {
  app.api.setResponse(linkChildRoute, { child: TIMUR, linkedByAnotherParent: true });

  await submitForm();

  expect(await screen.findByText(/Another parent has added this child/)).toBeOnTheScreen();
});

it.each([
  [{ birthDate: '31.02.2015' }, 'Enter a real date: day, month and year'],
  [{ cardNumber: '9643' }, 'A card number has 8 to 19 digits'],
])('explains the invalid input %j', async (input, expectedMessage) => {
  await submitForm(input);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it.each([
  [404, 'CARD_NOT_FOUND'],
  [409, 'CHILD_ALREADY_LINKED'],
  [429, 'RATE_LIMITED'],
  [503, 'OPERATOR_UNAVAILABLE'],
])("shows the server's message for %i %s and keeps the input", async (status, code) => {
  app.api.setError(linkChildRoute, status, { code, message: 'Message from the server' });

  await submitForm();

  expect(await screen.findByText('Message from the server')).toBeOnTheScreen();
  expect(screen.getByLabelText('Card number')).toHaveDisplayValue('9643 0000 1234 5678');
});
