import type { Database } from '../../infrastructure/database/connection.ts';
import { ApiError, NOT_FOUND } from '../../infrastructure/http/errors.ts';

export interface LinkKey {
  parentId: number;
  childId: string;
}

export interface LinkedChild {
  id: string;
  cardNumber: string;
  birthDate: string;
  schoolId: string;
  leftAt: string | null;
  timeZone: string;
  syncedThrough: Date | null;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route under `/children/:id`. */
    child: LinkedChild;
  }
}

/** The one access check for a child's data. Throws `NOT_FOUND` unless the parent is linked. */
export async function requireLinkedChild(
  database: Database,
  parentId: number,
  childId: string,
): Promise<LinkedChild> {
  const child = await database
    .selectFrom('parentChildren')
    .innerJoin('children', 'children.id', 'parentChildren.childId')
    .innerJoin('schools', 'schools.id', 'children.schoolId')
    .select(['children.id', 'cardNumber', 'birthDate', 'schoolId', 'leftAt'])
    .select(['timeZone', 'syncedThrough'])
    .where('childId', '=', childId)
    .where('parentId', '=', parentId)
    .executeTakeFirst();
  if (!child) throw new ApiError(NOT_FOUND);
  return child;
}
