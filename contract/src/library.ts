import { z } from 'zod';
import { allowDeletion } from './feed.ts';
import { dateSchema, identifierSchema, nameSchema, shortTextSchema } from './primitives.ts';
import { createListSchema, idParamsSchema, type Route } from './route.ts';

const loanFieldsSchema = z.object({
  id: identifierSchema,
  childId: identifierSchema,
  title: nameSchema,
  author: shortTextSchema,
  issuedAt: dateSchema,
  dueAt: dateSchema,
  returnedAt: dateSchema.nullable().default(null),
});
export type LoanRecord = z.infer<typeof loanFieldsSchema>;

const loanSchema = loanFieldsSchema
  .omit({ childId: true, returnedAt: true })
  .extend({ isOverdue: z.boolean() });
export type LibraryLoan = z.infer<typeof loanSchema>;

export const listLoansRoute = {
  method: 'GET',
  url: '/children/:id/library-loans',
  schema: {
    summary: 'List unreturned books by due date',
    params: idParamsSchema,
    response: { 200: createListSchema(loanSchema) },
  },
} satisfies Route;

export const loanRecordSchema = allowDeletion(
  loanFieldsSchema,
  loanFieldsSchema.pick({ id: true }),
);
