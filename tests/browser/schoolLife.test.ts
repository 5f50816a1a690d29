import { describeScreens } from './describeScreens.ts';
import { createOnlyChild, createSampleSiblings } from './families.ts';
import {
  chainSteps,
  findText,
  openFromMoreTab,
  openTab,
  pressButton,
  pressControl,
} from './steps.ts';

function blockImages({ page }) {
  return page.route('**', (route) =>
    route.request().resourceType() === 'image' ? route.abort() : route.fallback(),
  );
}

const openDiary = openTab('Diary');
const openClub = chainSteps(openFromMoreTab('Clubs'), pressButton(/^Шахматный/));
const chooseSlot = chainSteps(
  openClub,
  pressButton('clubs:signUp'),
  pressControl('radio', /: [1-9]/),
);
const bookSlot = chainSteps(
  chooseSlot,
  pressButton('clubs:signUp'),
  findText('clubs:requested.title'),
);

describeScreens(createSampleSiblings, {
  story: pressButton(/^Полезный перекус/),
  'story-without-image': chainSteps(
    blockImages,
    pressButton(/^Полезный перекус/),
    pressButton('stories:nextPage'),
    findText('stories:imageFailed'),
  ),
  'grades-by-day': openDiary,
  'grades-by-subject': chainSteps(openDiary, pressControl('radio', 'diary:views.bySubject')),
  schedule: chainSteps(openDiary, pressControl('tab', 'diary:tabs.schedule')),
  homework: chainSteps(openDiary, pressControl('tab', 'diary:tabs.homework')),
  library: openFromMoreTab('Library'),
});

describeScreens(createOnlyChild, {
  clubs: openFromMoreTab('Clubs'),
  club: openClub,
  'new-booking': chooseSlot,
  'booking-sent': bookSlot,
  bookings: chainSteps(bookSlot, pressButton('navigation:screens.Bookings')),
  'booking-cancelled': chainSteps(
    bookSlot,
    pressButton('navigation:screens.Bookings'),
    pressButton('clubs:cancel.label'),
    pressButton('clubs:cancel.confirm'),
    findText('clubs:statuses.cancelled'),
  ),
});
