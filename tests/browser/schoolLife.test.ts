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
});
