import type { Child } from './children.ts';

export type NamedChild = Pick<
  Child,
  'id' | 'firstName' | 'lastName' | 'className' | 'cardLastDigits'
>;

const DISTINGUISHING_FIELDS = ['className', 'lastName', 'cardLastDigits'] as const;

/** Returns the first name, with what tells `child` from a namesake among a parent's `children`. */
export function getDisplayName(child: NamedChild, children: NamedChild[]): string {
  const namesakes = children.filter(
    ({ id, firstName }) => id !== child.id && firstName === child.firstName,
  );
  const field = DISTINGUISHING_FIELDS.find(
    (name) => child[name] !== '' && namesakes.every((namesake) => namesake[name] !== child[name]),
  );
  return namesakes.length > 0 && field ? `${child.firstName} (${child[field]})` : child.firstName;
}
