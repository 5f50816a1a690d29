import { z } from 'zod';

/** Creates the schema of a text field whose `parseText` returns null for invalid input. */
export function createParsedTextSchema<Value>(
  parseText: (text: string) => Value | null,
  errorMessage: string,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const value = parseText(text);
    if (value === null) context.addIssue(errorMessage);
    return value ?? z.NEVER;
  });
}
