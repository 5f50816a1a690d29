import { describeScreens } from './describeScreens.ts';
import { createLargeFamily, createSampleSiblings } from './families.ts';
import { chainSteps, openTab, pressButton } from './steps.ts';

const openAttendance = openTab('Attendance');

describeScreens(createSampleSiblings, {
  attendance: openAttendance,
  'attendance-day': chainSteps(openAttendance, pressButton(/, 20 /)),
  'planned-absence': chainSteps(
    openAttendance,
    pressButton(/, 19 /),
    pressButton('attendance:absence.open'),
    pressButton(/^19 /),
    pressButton(/^26 /),
  ),
});

describeScreens(createLargeFamily, {
  'attendance-empty': openAttendance,
  'child-picker': chainSteps(openAttendance, pressButton('children:selectedChild')),
});
