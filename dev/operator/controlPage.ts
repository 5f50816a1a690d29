import type { ChildRecord } from '@balam/contract/children';
import { formatKopecks } from '@balam/contract/money';
import { getDatePart, getTimePart } from '@balam/contract/wallClock';
import { formatInstant } from '@balam/server/infrastructure/schoolTime';
import { SAMPLE_PHONE, SAMPLE_SCHOOL } from '../sample-data/children.ts';
import { SAMPLE_MENU } from '../sample-data/menu.ts';
import { ACTION_GROUPS } from './actionGroups.ts';
import { buildHtml, type Html } from './html.ts';
import type { Simulator } from './simulator.ts';

const VISIBLE_SMS_COUNT = 5;

function renderChild(child: ChildRecord, now: string): Html {
  const menuOptions = SAMPLE_MENU.map(
    ({ id, name, price }) =>
      buildHtml`<option value="${id}">${name}, ${formatKopecks(price, 'en')}</option>`,
  );
  const buttonRows = ACTION_GROUPS.map((group) => {
    const buttons = Object.entries(group).map(
      ([name, { label }]) => buildHtml`<button name="action" value="${name}">${label}</button>`,
    );
    return buildHtml`<p>${buttons}</p>`;
  });
  return buildHtml`<section>
    <h2>${child.firstName} ${child.lastName}</h2>
    <p>Card <b>${child.cardNumber}</b>, born <b>${child.birthDate}</b></p>
    <form method="post" action="/events">
      <input type="hidden" name="childId" value="${child.id}">
      <input type="date" name="date" value="${getDatePart(now)}" aria-label="Date" required>
      <input type="time" name="time" value="${getTimePart(now)}" aria-label="School time" required>
      <select name="menuItemId" aria-label="Item to buy">${menuOptions}</select>
      ${buttonRows}
    </form>
  </section>`;
}

function renderSmsMessages({ smsMessages }: Simulator): Html {
  const lines = smsMessages
    .slice(-VISIBLE_SMS_COUNT)
    .reverse()
    .map(({ phone, text }) => buildHtml`<li><b>${phone}</b> ${text}</li>`);
  return buildHtml`<section>
    <h2>SMS</h2>
    <p>Sign in with ${SAMPLE_PHONE} or any mobile number, then <a href="/">reload</a>.</p>
    <ul>${lines}</ul>
  </section>`;
}

function renderFeedSwitch({ heldRequests }: Simulator): Html {
  const form = heldRequests
    ? buildHtml`<form method="post" action="/feed/resume"><button>Resume the feed</button></form>`
    : buildHtml`<form method="post" action="/feed/stop"><button>Stop the feed</button></form>`;
  return buildHtml`<section><h2>The school's feed</h2>${form}</section>`;
}

function renderOperatorControls({ isApiDown }: Simulator): Html {
  return buildHtml`<section>
    <h2>The operator</h2>
    <form method="post" action="/api-switch">
      <button>${isApiDown ? 'Bring the API up' : 'Take the API down'}</button>
    </form>
    <form method="post" action="/payment-endings">
      Unfinished payments:
      <button name="ending" value="decline">Decline</button>
      <button name="ending" value="succeedLate">Pay late</button>
      <button name="ending" value="expire">Expire</button>
    </form>
  </section>`;
}

function renderBookings({ unansweredBookings }: Simulator): Html {
  const forms = [...unansweredBookings].map(
    ([id, { childId, slotId }]) => buildHtml`<form method="post" action="/booking-answers">
      <input type="hidden" name="id" value="${id}">
      <button name="status" value="confirmed">Confirm</button>
      <button name="status" value="rejected">Reject</button>
      ${childId}, ${slotId}
    </form>`,
  );
  return buildHtml`<section><h2>Booking requests: ${forms.length}</h2>${forms}</section>`;
}

export function renderControlPage(simulator: Simulator): Html {
  const now = formatInstant(simulator.clock.getNow(), SAMPLE_SCHOOL.timeZone);
  return buildHtml`${renderSmsMessages(simulator)}
    ${renderFeedSwitch(simulator)}
    ${renderOperatorControls(simulator)}
    ${simulator.children.map((child) => renderChild(child, now))}
    ${renderBookings(simulator)}`;
}
