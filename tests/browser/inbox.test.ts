import { describeScreens } from './describeScreens.ts';
import { createOnlyChild } from './families.ts';
import { chainSteps, findText, pressButton, simulateAction } from './steps.ts';

const openInbox = pressButton('navigation:screens.Inbox');

describeScreens(createOnlyChild, {
  'inbox-empty': openInbox,
  inbox: chainSteps(
    openInbox,
    simulateAction('lowFareRide'),
    simulateAction('scriptedDay'),
    findText(/500\s₽/),
  ),
});
