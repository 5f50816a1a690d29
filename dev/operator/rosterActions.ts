import { randomInt } from 'node:crypto';
import type { ChildRecord } from '@balam/contract/children';
import { getDatePart } from '@balam/contract/wallClock';
import { SAMPLE_SCHOOL, SECOND_SAMPLE_SCHOOL } from '../sample-data/children.ts';
import { generateClassmates } from '../sample-data/classmates.ts';
import { buildMenuRecord, SAMPLE_MENU } from '../sample-data/menu.ts';
import type { ActionInput, ChildAction } from './childAction.ts';

const SECOND_SCHOOL_MARKUP_KOPECKS = 500;

function generateCardNumber(): string {
  return `9643${randomInt(10 ** 11, 10 ** 12)}`;
}

async function updateChild(
  { simulator, tap }: ActionInput,
  changes: Partial<ChildRecord>,
): Promise<void> {
  await simulator.postFeed('children', [{ ...tap.child, ...changes }]);
  Object.assign(tap.child, changes);
}

async function giveCard(input: ActionInput, cardNumber: string): Promise<void> {
  const { id, cardNumber: replacedNumber } = input.tap.child;
  await updateChild(input, { cardNumber, cardIssuedAt: input.tap.instant });
  input.simulator.replacedCards.set(id, replacedNumber);
}

/** Gives the child a number that a classmate has had and replaced. */
async function giveReusedCard(input: ActionInput): Promise<void> {
  const cardNumber = generateCardNumber();
  const [classmate] = generateClassmates(input.tap.child);
  await input.simulator.postFeed('children', [
    { ...classmate, cardNumber },
    { ...classmate, cardNumber: generateCardNumber() },
  ]);
  await giveCard(input, cardNumber);
}

function restoreReplacedCard(input: ActionInput): Promise<void> {
  const cardNumber = input.simulator.replacedCards.get(input.tap.child.id);
  if (!cardNumber) throw new Error('The child has no replaced card; give a reused one first');
  return giveCard(input, cardNumber);
}

async function changeSchool(input: ActionInput): Promise<void> {
  const { postFeed } = input.simulator;
  const secondMenu = SAMPLE_MENU.filter(({ category }) => category !== 'Буфет').map((item) =>
    buildMenuRecord(
      { ...item, price: item.price + SECOND_SCHOOL_MARKUP_KOPECKS },
      SECOND_SAMPLE_SCHOOL.id,
    ),
  );
  await postFeed('schools', [SECOND_SAMPLE_SCHOOL]);
  await postFeed('menu-items', secondMenu);

  const school =
    input.tap.child.schoolId === SAMPLE_SCHOOL.id ? SECOND_SAMPLE_SCHOOL : SAMPLE_SCHOOL;
  await updateChild(input, { schoolId: school.id, leftAt: null });
}

function removeDish({ simulator, tap, menuItemId }: ActionInput): Promise<void> {
  const record = { id: menuItemId, schoolId: tap.child.schoolId, deleted: true };
  return simulator.postFeed('menu-items', [record]);
}

export const ROSTER_ACTIONS: Record<string, ChildAction> = {
  reuseCard: { label: 'Give a reused card', run: giveReusedCard },
  restoreCard: { label: 'Find the old card', run: restoreReplacedCard },
  changeSchool: { label: 'Change school', run: changeSchool },
  leaveSchool: {
    label: 'Leave school',
    run: (input) => updateChild(input, { leftAt: getDatePart(input.tap.instant) }),
  },
  removeDish: { label: 'Take the dish off the menu', run: removeDish },
};
