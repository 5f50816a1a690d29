import { z } from 'zod';
import { foldLetterCase } from './letterCase.ts';
import { shortTextSchema } from './primitives.ts';

const rejectionCodeSchema = z.enum(['INVALID_RECORD', 'UNKNOWN_REFERENCE', 'CONFLICT']);
export type RejectionCode = z.infer<typeof rejectionCodeSchema>;

export const feedResultSchema = z.object({
  acceptedCount: z.int(),
  duplicateCount: z.int(),
  rejections: z.array(z.object({ index: z.int(), code: rejectionCodeSchema, message: z.string() })),
});
export type FeedResult = z.infer<typeof feedResultSchema>;

/** Reads null or an absent field as empty text. */
export const optionalTextSchema = shortTextSchema.nullish().transform((text) => text ?? '');

/** Returns the one of `options` that differs from `value` only in letter case or padding, else `value`. */
function matchOption(value: unknown, options: readonly string[]): unknown {
  if (typeof value !== 'string') return value;
  return options.find((option) => foldLetterCase(option) === foldLetterCase(value.trim())) ?? value;
}

export function ignoreLetterCase<Values extends Record<string, string>>(
  enumSchema: z.ZodEnum<Values>,
): z.ZodType<Values[keyof Values]> {
  return z.preprocess((value) => matchOption(value, enumSchema.options), enumSchema);
}

/** Lets the `key` that selects a member of `unionSchema` have any letter case. */
export function ignoreDiscriminatorCase<Output>(
  key: string,
  options: readonly string[],
  unionSchema: z.ZodType<Output>,
): z.ZodType<Output> {
  return z.preprocess((record: Record<string, unknown> | null) => {
    const value = matchOption(record?.[key], options);
    return value === record?.[key] ? record : { ...record, [key]: value };
  }, unionSchema);
}

export type DeletableRecord<Fields, Key> =
  (Fields & { deleted?: false | null }) | (Key & { deleted: true });

/** Creates the schema of a record that needs only the fields of `keySchema` with `deleted: true`. */
export function allowDeletion<Fields extends z.ZodObject, Key extends z.ZodObject>(
  fieldsSchema: Fields,
  keySchema: Key,
): z.ZodType<DeletableRecord<z.output<Fields>, z.output<Key>>> {
  const schema: z.ZodType = z.discriminatedUnion('deleted', [
    fieldsSchema.extend({ deleted: z.literal(false).nullish() }),
    keySchema.extend({ deleted: z.literal(true) }),
  ]);
  // zod cannot infer the extension of a generic shape.
  return schema as z.ZodType<DeletableRecord<z.output<Fields>, z.output<Key>>>;
}
