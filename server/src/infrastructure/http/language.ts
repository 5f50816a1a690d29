import { DEFAULT_LANGUAGE, languageSchema, type Language } from '@balam/contract/primitives';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

export type LocalizedText = Record<Language, string>;

/** Returns the language of `Accept-Language`, else the parent's, else the default. */
export function getRequestLanguage(request: FastifyRequest): Language {
  if (request.url.startsWith('/feed/')) return 'en';

  // `session` is unset on a public route and before authentication.
  const fallback = request.session?.language ?? DEFAULT_LANGUAGE;
  const accepted = new Negotiator(request).language([fallback, ...languageSchema.options]);
  return (accepted as Language | undefined) ?? fallback;
}
