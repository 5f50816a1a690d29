import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

export interface Html {
  markup: string;
}

type Interpolation = string | number | Html | Html[];

function renderValue(value: Interpolation): string {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every value that is not itself `Html`. */
export function buildHtml(strings: TemplateStringsArray, ...values: Interpolation[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(renderValue)) };
}

export function sendPage(reply: FastifyReply, title: string, content: Html): FastifyReply {
  const page = buildHtml`<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    <style>
      body { max-width: 760px; margin: auto; padding: 20px; font: 16px/1.5 system-ui; background: #f6f7fd; }
      section { margin: 16px 0; padding: 4px 20px 20px; border-radius: 24px; background: white; }
      button, input, select { margin: 4px 4px 4px 0; padding: 10px 14px; font: inherit; }
      button { border: 0; border-radius: 12px; color: white; background: #4349c9; cursor: pointer; }
    </style>
    <h1>${title}</h1>
    ${content}`;
  return reply.type('text/html; charset=utf-8').send(page.markup);
}
