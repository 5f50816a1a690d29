import { z } from 'zod';
import { allowDeletion } from './feed.ts';
import { MAX_AGE, MAX_SLOT_CAPACITY } from './limits.ts';
import {
  identifierSchema,
  instantSchema,
  longTextSchema,
  nameSchema,
  shortTextSchema,
  timeZoneSchema,
} from './primitives.ts';
import { createListSchema, idParamsSchema, type Route } from './route.ts';

const ageSchema = z.int().min(0).max(MAX_AGE);
const placeCountSchema = z.int().min(0).max(MAX_SLOT_CAPACITY);

const clubSchema = z.object({
  id: identifierSchema,
  name: nameSchema,
  category: shortTextSchema,
  ageMin: ageSchema,
  ageMax: ageSchema,
  address: shortTextSchema,
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  description: longTextSchema,
});
export type Club = z.infer<typeof clubSchema>;

const slotSchema = z.object({
  id: identifierSchema,
  startsAt: instantSchema,
  capacity: placeCountSchema,
  booked: z.int(),
});
export type ClubSlot = z.infer<typeof slotSchema>;

const clubDetailSchema = clubSchema.extend({ slots: z.array(slotSchema) });
export type ClubDetail = z.infer<typeof clubDetailSchema>;

const clubFilterSchema = z.object({
  search: shortTextSchema.optional(),
  category: shortTextSchema.optional(),
  // An empty parameter means no filter, as it does for the other two.
  age: z
    .preprocess(
      (age) => (age === '' ? undefined : age),
      z.coerce.number().pipe(ageSchema).optional(),
    )
    .optional(),
});
export type ClubFilter = z.infer<typeof clubFilterSchema>;

export const listClubsRoute = {
  method: 'GET',
  url: '/clubs',
  schema: {
    summary: 'List clubs in name order',
    querystring: clubFilterSchema,
    response: { 200: createListSchema(clubSchema) },
  },
} satisfies Route;

export const getClubRoute = {
  method: 'GET',
  url: '/clubs/:id',
  schema: {
    summary: 'Read a club with its upcoming slots',
    params: idParamsSchema,
    response: { 200: clubDetailSchema },
  },
} satisfies Route;

const clubFieldsSchema = clubSchema
  .extend({ timeZone: timeZoneSchema.nullish() })
  .superRefine(({ ageMin, ageMax }, context) => {
    if (ageMax < ageMin) {
      context.addIssue({
        code: 'custom',
        path: ['ageMax'],
        input: ageMax,
        message: 'must be at least ageMin',
      });
    }
  });

export const clubRecordSchema = allowDeletion(clubFieldsSchema, clubSchema.pick({ id: true }));

const slotFieldsSchema = slotSchema.extend({
  clubId: identifierSchema,
  booked: placeCountSchema,
});
export type SlotRecord = z.infer<typeof slotFieldsSchema>;

export const slotRecordSchema = allowDeletion(slotFieldsSchema, slotSchema.pick({ id: true }));
