import { formatKopecks } from '@balam/contract/money';
import {
  paymentRequestSchema,
  type CreatedPayment,
  type PaymentRecord,
  type PaymentState,
} from '@balam/contract/operator';
import { idParamsSchema } from '@balam/contract/route';
import type { HttpApp } from '@balam/server/infrastructure/http/app';
import { addMinutes } from 'date-fns';
import { z } from 'zod';
import { buildHtml, sendPage } from './html.ts';
import type { Simulator } from './simulator.ts';

const PAYMENT_LIFETIME_MINUTES = 30;

/** A payment that is abandoned, or forgotten in a restart of the simulator, has failed. */
function getPaymentState({ payments, clock }: Simulator, topUpId: string): PaymentState {
  const payment = payments.get(topUpId);
  const now = clock.getNow();
  if (payment?.result) return payment.result;
  if (payment && payment.expiresAt > now) return { topUpId, status: 'pending' };
  return { topUpId, status: 'failed', amount: 0, occurredAt: now.toISOString() };
}

export function registerPaymentApi(app: HttpApp, simulator: Simulator): void {
  const { payments, clock, publicUrl } = simulator;

  app.put(
    '/payments/:id',
    { schema: { params: idParamsSchema, body: paymentRequestSchema } },
    ({ params: { id }, body }): CreatedPayment => {
      if (!payments.has(id)) {
        payments.set(id, {
          ...body,
          expiresAt: addMinutes(clock.getNow(), PAYMENT_LIFETIME_MINUTES),
        });
      }
      return { providerRef: `simulator-${id}`, paymentUrl: `${publicUrl}/pay/${id}` };
    },
  );

  app.get('/payments/:id', { schema: { params: idParamsSchema } }, ({ params }, reply) =>
    payments.get(params.id)?.isLost
      ? reply.code(404).send()
      : getPaymentState(simulator, params.id),
  );
}

export function registerPaymentPage(app: HttpApp, simulator: Simulator): void {
  app.get('/pay/:id', { schema: { params: idParamsSchema } }, ({ params }, reply) => {
    const payment = simulator.payments.get(params.id);
    if (!payment) {
      return sendPage(reply.code(404), 'Test payment', buildHtml`<p>This payment has expired.</p>`);
    }

    return sendPage(
      reply,
      'Test payment',
      buildHtml`<section>
      <h2>${formatKopecks(payment.amount, 'en')}</h2>
      <p>No real money moves here.</p>
      <form method="post">
        <button name="outcome" value="succeed">Pay</button>
        <button name="outcome" value="succeedSilently">Pay without a callback</button>
        <button name="outcome" value="fail">Decline</button>
      </form>
    </section>`,
    );
  });

  const body = z.object({ outcome: z.enum(['succeed', 'succeedSilently', 'fail']) });
  app.post(
    '/pay/:id',
    { schema: { params: idParamsSchema, body } },
    async ({ params: { id }, body: { outcome } }, reply) => {
      const payment = simulator.payments.get(id);
      if (!payment) return reply.redirect(`/pay/${encodeURIComponent(id)}`, 303);

      if (getPaymentState(simulator, id).status === 'pending') {
        const result: PaymentRecord = {
          topUpId: id,
          status: outcome === 'fail' ? 'failed' : 'succeeded',
          amount: payment.amount,
          occurredAt: simulator.clock.getNow().toISOString(),
        };
        payment.result = result;
        if (outcome !== 'succeedSilently') await simulator.postFeed('payments', [result]);
      }
      return reply.redirect(payment.returnUrl, 303);
    },
  );
}
