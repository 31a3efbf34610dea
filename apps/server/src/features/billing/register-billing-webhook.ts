import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../http/context.ts';
import { requireBillingProvider } from './require-billing-provider.ts';
import { syncSubscription } from './sync-subscription.ts';

export const BILLING_WEBHOOK_PATH = '/v1/billing-events';

/** A separate Fastify plugin, because the signature covers the unparsed body. */
export function registerBillingWebhook(
  server: FastifyInstance,
  { context }: { context: ServerContext },
): void {
  server.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, body, done) =>
    done(null, body),
  );
  // The provider delivers an event again after any response other than 2xx.
  server.post<{ Body: string | undefined }>(BILLING_WEBHOOK_PATH, async (request) => {
    const provider = requireBillingProvider(context.billingProvider);
    const { customerId } = provider.verifyEvent(request.body ?? '', request.headers);
    if (customerId) {
      await syncSubscription(context.database, provider, customerId);
    }
    return {};
  });
}
