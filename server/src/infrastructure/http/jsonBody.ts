import { isUtf8 } from 'node:buffer';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Violation } from '../validation.ts';
import { ValidationError } from './errors.ts';

function findEncodingViolation({ headers }: FastifyRequest, body: Buffer): Violation | null {
  const { 'content-encoding': contentEncoding = 'identity' } = headers;
  if (contentEncoding !== 'identity') {
    const requirement = 'must be absent, because the body must be uncompressed';
    return { field: 'Content-Encoding', requirement, value: contentEncoding };
  }
  if (isUtf8(body)) return null;
  return { field: 'body', requirement: 'must be valid UTF-8', value: 'another encoding' };
}

/** Accepts only JSON bodies. Fastify's own parser would store invalid bytes as U+FFFD. */
export function registerJsonParser(app: FastifyInstance): void {
  // Unknown fields are ignored, so one record with a prototype key must not fail its whole batch.
  const parseJson = app.getDefaultJsonParser('remove', 'remove');

  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      const violation = findEncodingViolation(request, body);
      if (violation) done(new ValidationError([violation]));
      else void parseJson(request, body.toString(), done);
    },
  );
}
