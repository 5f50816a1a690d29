import { linkChildRoute, listChildrenRoute } from '@balam/contract/children';
import { screen } from '@testing-library/react-native';
import { pasteText, pressButton, pressKeys, typeText } from '@/tests/support/app/interactions';
import { ALIYA, TIMUR } from '@/tests/support/app/responses';
import { createTestApp } from '@/tests/support/app/testApp';

const NEW_CHILD = { ...TIMUR, id: 'child-3', firstName: 'Kamil', cardLastDigits: '9999' };
const NEW_CARD_NUMBER = '9643000012349999';
const CARD_NOT_FOUND = { code: 'CARD_NOT_FOUND', message: 'Card not found', remainingAttempts: 4 };

let app;
beforeEach(async () => {
  app = createTestApp();
  await app.launchSignedIn();
  await pressButton('Add a child');
});

async function submitForm({ cardNumber = '9643000012345678', birthDate = '04032015' } = {}) {
  await pressKeys('Card number', cardNumber);
  await pressKeys('Child’s birth date', birthDate);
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

it('groups the digits as they are typed', async () => {
  await pressKeys('Card number', '964300001');

  expect(screen.getByLabelText('Card number')).toHaveDisplayValue('9643 0000 1');
});

it("erases a group's space with its first digit", async () => {
  await pressKeys('Card number', '96430');

  await typeText('Card number', '9643 ');

  expect(screen.getByLabelText('Card number').props.value).toBe('9643');
});

it('keeps only the number from pasted text', async () => {
  await pasteText('Card number', 'Карта № 9643-0000-1234-5678');

  expect(screen.getByLabelText('Card number')).toHaveDisplayValue('9643 0000 1234 5678');
});

it('shows the tries that are left until the input changes', async () => {
  app.api.setError(linkChildRoute, 404, CARD_NOT_FOUND);
  await submitForm();
  await screen.findByText('Card not found. 4 tries left');

  await pressKeys('Card number', '1');

  expect(screen.queryByText(/Card not found/)).not.toBeOnTheScreen();
});

it('disables the form while it is being sent', async () => {
  app.api.setHandler(linkChildRoute, () => new Promise(() => {}));

  await submitForm();

  await screen.findByRole('button', { name: 'Add', busy: true });
  expect(screen.getByLabelText('Card number')).toBeDisabled();
});

it('confirms a link whose response was lost', async () => {
  app.api.setLostResponse(linkChildRoute, () =>
    app.api.setResponse(listChildrenRoute, { items: [ALIYA, TIMUR, NEW_CHILD] }),
  );

  await submitForm({ cardNumber: NEW_CARD_NUMBER });

  expect(await screen.findByText('Kamil Safin: card added')).toBeOnTheScreen();
});

it('offers a retry when a request without a response linked no child', async () => {
  app.api.setLostResponse(linkChildRoute, () => {});

  await submitForm({ cardNumber: NEW_CARD_NUMBER });

  expect(await screen.findByText(/the change has not appeared/)).toBeOnTheScreen();
});

it('shows the new child on Home when the list cannot be reloaded', async () => {
  app.api.setHandler(linkChildRoute, () => {
    app.api.isReachable = false;
    return { child: NEW_CHILD, linkedByAnotherParent: false };
  });
  await submitForm({ cardNumber: NEW_CARD_NUMBER });

  await pressButton('Done');

  expect(await screen.findByRole('radio', { name: /^Kamil/ })).toBeChecked();
});
