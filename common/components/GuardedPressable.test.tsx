import { fireEvent, render, screen } from '@testing-library/react-native';
import { createTouchPoint } from '@/tests/support/app/interactions';
import { freezePhoneTime, setPhoneTime } from '@/tests/support/app/phoneTime';
import { GuardedPressable } from './GuardedPressable';

const ROLES_BY_LABEL = { delete: 'button', confirm: 'button', toggle: 'switch' };

let pressedLabels;
let tapElement;
beforeEach(() => {
  pressedLabels = [];
  tapElement = createTouchPoint();
  freezePhoneTime();
  render(
    <>
      {Object.entries(ROLES_BY_LABEL).map(([label, role]) => (
        <GuardedPressable
          key={label}
          role={role}
          aria-label={label}
          onPress={() => pressedLabels.push(label)}
        />
      ))}
    </>,
  );
});

it.each([
  ['delete', 'confirm', ['delete']],
  ['toggle', 'toggle', ['toggle']],
  ['delete', 'delete', ['delete', 'delete']],
])(
  'runs for a double tap on %s and %s the actions %j',
  async (firstLabel, secondLabel, expected) => {
    await tapElement(screen.getByLabelText(firstLabel));
    await tapElement(screen.getByLabelText(secondLabel));

    expect(pressedLabels).toEqual(expected);
  },
);

it.each([
  ['a tap at another point', (element) => createTouchPoint()(element)],
  ["a screen reader's press", (element) => fireEvent.press(element)],
])('accepts %s right after a tap', async (_, pressElement) => {
  await tapElement(screen.getByLabelText('delete'));

  await pressElement(screen.getByLabelText('confirm'));

  expect(pressedLabels).toEqual(['delete', 'confirm']);
});

it('accepts a tap at the same point after 500 ms', async () => {
  await tapElement(screen.getByLabelText('delete'));
  setPhoneTime(Date.now() + 500);

  await tapElement(screen.getByLabelText('confirm'));

  expect(pressedLabels).toEqual(['delete', 'confirm']);
});
