import type { HttpApp } from '@balam/server/infrastructure/http/app';
import { z } from 'zod';
import type { Simulator, SmsMessage } from './simulator.ts';

export const SEND_SMS_PATH = '/cgi-bin/sendsms';

/** Answers like Kannel, so that development runs the real `SmsGateway`. */
export function registerSmsRoute(
  app: HttpApp,
  simulator: Simulator,
  onSms?: (message: SmsMessage) => void,
): void {
  const querystring = z.object({ to: z.string(), text: z.string() });
  app.get(SEND_SMS_PATH, { schema: { querystring } }, ({ query }, reply) => {
    const message = { phone: query.to, text: query.text };
    simulator.smsMessages.push(message);
    onSms?.(message);
    return reply.code(202).send('0: Accepted for delivery');
  });
}
