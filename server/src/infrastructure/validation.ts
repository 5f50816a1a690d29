import { inspect } from 'node:util';
import { memoize } from 'es-toolkit';
import { z } from 'zod';

export interface Violation {
  field: string;
  /** Completes a sentence that starts with the field name, such as `must be an integer`. */
  requirement: string;
  value: unknown;
}

export type ValidationResult<Value> =
  { isValid: true; value: Value } | { isValid: false; violations: Violation[] };

const MAX_DESCRIBED_VIOLATION_COUNT = 3;
const TYPE_NAMES: Record<string, string> = {
  int: 'an integer',
  array: 'an array',
  object: 'an object',
};

function describeBound(origin: string, bound: string): string {
  return origin === 'string' || origin === 'array'
    ? `must have a length of ${bound}`
    : `must be ${bound}`;
}

function describeRequirement(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'invalid_type':
      return issue.input === undefined
        ? 'is required'
        : `must be ${TYPE_NAMES[issue.expected] ?? `a ${issue.expected}`}`;
    case 'too_small':
      return describeBound(issue.origin, `at least ${issue.minimum}`);
    case 'too_big':
      return describeBound(issue.origin, `at most ${issue.maximum}`);
    case 'invalid_value':
      return `must be one of ${issue.values.join(', ')}`;
    default:
      return 'must have a supported value';
  }
}

function getReceivedValue(issue: z.core.$ZodIssue): unknown {
  // For an unknown discriminator, zod reports the whole object as the input.
  return issue.code === 'invalid_union' && issue.discriminator
    ? (issue.input as Record<string, unknown>)[issue.discriminator]
    : issue.input;
}

/** A compiled schema parses a feed record about five times as fast. */
const compileSchema = memoize(z.compile);

/**
 * Parses `input`. `schema` must be a constant, because its compiled form is cached. `rootName` is the
 * field name of a violation that concerns the whole input.
 */
export function validateInput<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  rootName: string,
): ValidationResult<Value> {
  const result = compileSchema(schema).safeParse(input, {
    error: describeRequirement,
    reportInput: true,
  });
  if (result.success) return { isValid: true, value: result.data };

  const violations = result.error.issues.map((issue) => ({
    field: z.core.toDotPath(issue.path) || rootName,
    requirement: issue.message,
    value: getReceivedValue(issue),
  }));
  return { isValid: false, violations };
}

function formatValue(value: unknown): string {
  const options = { depth: 0, maxArrayLength: 3, maxStringLength: 80, breakLength: Infinity };
  return inspect(value, options).slice(0, 160);
}

/** Returns text such as `items[0].price must be an integer, received 95.5`. */
export function describeViolations(violations: Violation[]): string {
  return violations
    .slice(0, MAX_DESCRIBED_VIOLATION_COUNT)
    .map(
      ({ field, requirement, value }) => `${field} ${requirement}, received ${formatValue(value)}`,
    )
    .join('; ');
}
