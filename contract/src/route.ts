import { z } from 'zod';
import { MAX_URL_LENGTH } from './limits.ts';
import { identifierSchema } from './primitives.ts';

/** An HTTP route in the shape of Fastify's route options. The server, app and fakes share it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  /** Without `access`, the route requires a parent's access token. */
  config?: { access: 'public' | 'operator' };
  schema: {
    summary: string;
    params?: z.ZodType;
    querystring?: z.ZodType;
    headers?: z.ZodType;
    body?: z.ZodType;
    response: Record<number, z.ZodType>;
  };
}

type RequestPart = 'params' | 'querystring' | 'headers' | 'body';

export type RouteRequest<R extends Route> = {
  [Part in RequestPart & keyof R['schema']]: z.input<R['schema'][Part]>;
};

export type RouteResponse<R extends Route> = z.output<
  R['schema']['response'][keyof R['schema']['response']]
>;

export interface List<Item> {
  items: Item[];
}

export interface Page<Item> extends List<Item> {
  nextCursor: string | null;
}

export const idParamsSchema = z.object({ id: identifierSchema });
export const cursorQuerySchema = z.object({ cursor: z.string().max(MAX_URL_LENGTH).optional() });
export const NO_CONTENT = { 204: z.void() };

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) });
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
