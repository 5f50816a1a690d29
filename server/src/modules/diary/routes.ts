import { listGradesRoute, listHomeworkRoute, listLessonsRoute } from '@balam/contract/diary';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { HttpApp } from '../../infrastructure/http/app.ts';
import { buildGradeList } from './grades.ts';
import { listGrades, listHomework, listLessons } from './queries.ts';

export function registerDiaryRoutes(app: HttpApp, { database }: ServerContext): void {
  app.route({
    ...listGradesRoute,
    handler: async ({ child, query }) =>
      buildGradeList(await listGrades(database, child.id, query)),
  });

  app.route({
    ...listLessonsRoute,
    handler: async ({ child, query }) => ({ items: await listLessons(database, child.id, query) }),
  });

  app.route({
    ...listHomeworkRoute,
    handler: async ({ child, query }) => ({ items: await listHomework(database, child.id, query) }),
  });
}
