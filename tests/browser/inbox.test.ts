import { createClient } from '../support/backend/client.ts';
import { describeScreens } from './describeScreens.ts';
import { createOnlyChild } from './families.ts';
import { chainSteps, findText, pressButton } from './steps.ts';

const openInbox = pressButton('navigation:screens.Inbox');

function playScriptedDay({ children: [child] }) {
  return createClient('simulator').post('/events', {
    action: 'scriptedDay',
    childId: child.id,
    date: '2027-01-21',
    time: '12:10',
    menuItemId: '',
  });
}

describeScreens(createOnlyChild, {
  'inbox-empty': openInbox,
  inbox: chainSteps(openInbox, playScriptedDay, findText(/500\s₽/)),
});
