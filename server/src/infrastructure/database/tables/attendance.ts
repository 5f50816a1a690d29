import type { Direction } from '@balam/contract/attendance';

export interface AttendanceTables {
  attendanceEvents: {
    childId: string;
    epochMinute: number;
    direction: Direction;
    occurredAt: Date;
    gate: string;
  };
}
