import type { Direction } from '@balam/contract/attendance';

export interface AttendanceTables {
  attendanceEvents: {
    childId: string;
    epochMinute: number;
    direction: Direction;
    occurredAt: Date;
    gate: string;
    /** The zone of the event's school, once the child has moved; null means the current school's. */
    formerTimeZone: string | null;
  };
  attendanceMarks: {
    childId: string;
    date: string;
    mark: 'missed' | 'plannedAbsence';
  };
}
