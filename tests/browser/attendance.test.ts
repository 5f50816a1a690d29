import { describeScreens } from './describeScreens.ts';
import { createLargeFamily, getSampleSiblings } from './families.ts';
import { chainSteps, openTab, pressButton } from './steps.ts';

const openAttendance = openTab('Attendance');

describeScreens(getSampleSiblings, {
  attendance: openAttendance,
  'attendance-day': chainSteps(openAttendance, pressButton(/, 4 (прохода|узу|records)$/)),
});

describeScreens(createLargeFamily, {
  'attendance-empty': openAttendance,
  'child-picker': chainSteps(openAttendance, pressButton('children:selectedChild')),
});
