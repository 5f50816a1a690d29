import type { Feature } from '../../infrastructure/feature.ts';
import { attendanceStream } from './attendanceStream.ts';
import { heartbeatsStream } from './heartbeatsStream.ts';
import { registerAttendanceRoutes } from './routes.ts';

export const attendanceFeature: Feature = {
  registerRoutes: registerAttendanceRoutes,
  feedStreams: [attendanceStream, heartbeatsStream],
};
