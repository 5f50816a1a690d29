import type { Feature } from '../../infrastructure/feature.ts';
import { registerDiaryRoutes } from './routes.ts';
import { gradesStream, homeworkStream, lessonsStream } from './streams.ts';

export const diaryFeature: Feature = {
  registerRoutes: registerDiaryRoutes,
  feedStreams: [gradesStream, lessonsStream, homeworkStream],
};
