import type { z } from 'zod';

/** Returns the stored value, or null when it is missing, not JSON or not of the expected shape. */
export function parseStoredJson<Value>(
  text: string | null,
  schema: z.ZodType<Value>,
): Value | null {
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
