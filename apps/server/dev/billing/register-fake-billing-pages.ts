import formbody from '@fastify/formbody';
import { ApiError } from '@shoe-repair/contract/api-error';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { sendPage } from '../../src/html/send-page.ts';
import { BILLING_ACTIONS } from './billing-actions.ts';
import type { FakeBillingProvider } from './fake-billing-provider.ts';

const PAGE_PATH = '/fake-billing/:sessionId';

const PAGES = {
  checkout: {
    title: 'Test checkout',
    buttons: `
      <button class="button" name="action" value="pay">Pay</button>
      <button class="button danger" name="action" value="decline">Decline the card</button>`,
  },
  portal: {
    title: 'Test billing portal',
    buttons: `
      <button class="button" name="action" value="pay">Pay the next month</button>
      <button class="button neutral" name="action" value="cancel">Cancel at the end of the month</button>
      <button class="button danger" name="action" value="failRenewal">Fail the renewal</button>
      <button class="button danger" name="action" value="expire">Expire now</button>`,
  },
};

const formSchema = z.object({ action: z.enum(BILLING_ACTIONS) });

interface SessionRequestParts {
  Params: { sessionId: string };
}

/** The Fastify plugin that serves the fake provider's checkout and billing portal. */
export function registerFakeBillingPages(
  server: FastifyInstance,
  { provider }: { provider: FakeBillingProvider },
): void {
  function getSession(sessionId: string) {
    const session = provider.sessions.get(sessionId);
    if (!session) {
      throw new ApiError('notFound', `billing session ${sessionId} is unknown or expired`);
    }
    return session;
  }

  server.register(formbody);
  server.get<SessionRequestParts>(PAGE_PATH, (request, reply) => {
    const { title, buttons } = PAGES[getSession(request.params.sessionId).kind];
    const body = `
      <form class="card message" method="post">
        <h1>${title}</h1>
        <p class="muted">No money is charged. Choose what happens, then return to the app.</p>
        ${buttons}
      </form>`;
    return sendPage(reply, 'page', 'en', { title, body });
  });
  server.post<SessionRequestParts>(PAGE_PATH, async (request, reply) => {
    const session = getSession(request.params.sessionId);
    const { action } = formSchema.parse(request.body);
    provider.sessions.delete(request.params.sessionId);
    await provider.simulateAction(session.customerId, action);
    return reply.redirect(action === 'decline' ? session.cancelUrl : session.successUrl, 303);
  });
}
