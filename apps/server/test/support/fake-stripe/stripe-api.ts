import { randomUUID } from 'node:crypto';
import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import type Stripe from 'stripe';

export const STRIPE_SETTINGS = {
  secretKey: 'sk_test_fake',
  webhookSecret: 'whsec_fake',
  priceId: 'price_premium',
};

/**
 * The part of Stripe's HTTP API that the adapter calls, modelled on the library's types. `objects`
 * holds every stored object, oldest first. `hooks.beforeResponse` can delay or fail a response.
 */
export function createStripeApi(objects, hooks) {
  const api = Fastify({ forceCloseConnections: true });
  const findObject = (id) => objects.find((object) => object.id === id) ?? throwError(404, id);

  function createObject(prefix, fields) {
    objects.push({ id: `${prefix}_${randomUUID()}`, ...fields });
    return objects.at(-1);
  }

  function listObjects(objectType, customerId, predicate): Stripe.ApiList<unknown> {
    const data = objects.filter(
      (object) => object.object === objectType && object.customer === customerId,
    );
    return { object: 'list', data: data.filter(predicate).reverse(), has_more: false, url: '' };
  }

  api.register(formbody);
  api.setErrorHandler(({ statusCode = 500, message }, _request, reply) => {
    const type = statusCode === 500 ? 'api_error' : 'invalid_request_error';
    return reply.status(statusCode).send({ error: { type, message } });
  });
  api.addHook('onRequest', async ({ headers }) => {
    if (hooks.isUnavailable) {
      throwError(500, 'unavailable');
    }
    if (headers.authorization !== `Bearer ${STRIPE_SETTINGS.secretKey}`) {
      throwError(401, 'invalid API key');
    }
  });
  api.addHook('onSend', async (request) => void (await hooks.beforeResponse?.(request)));

  for (const resource of ['prices', 'customers', 'checkout/sessions']) {
    api.get(`/v1/${resource}/:id`, ({ params }) => findObject(params.id));
  }
  api.post('/v1/customers', ({ body }) => createObject('cus', { object: 'customer', ...body }));
  api.delete('/v1/customers/:id', ({ params }) => {
    const customer = findObject(params.id);
    if (customer.deleted) {
      throwError(404, params.id);
    }
    for (const subscription of listObjects('subscription', params.id, Boolean).data) {
      subscription.status = 'canceled';
    }
    return Object.assign(customer, { deleted: true });
  });
  api.get('/v1/subscriptions', ({ query }) =>
    listObjects('subscription', query.customer, ({ status }) => status !== 'canceled'),
  );
  api.get('/v1/invoices', ({ query }) =>
    listObjects('invoice', query.customer, ({ status }) => status === (query.status ?? status)),
  );
  api.post('/v1/checkout/sessions', ({ body }) => {
    const url = `https://checkout.example.com/${randomUUID()}`;
    return createObject('cs', { object: 'checkout.session', status: 'open', url, ...body });
  });
  api.post('/v1/checkout/sessions/:id/expire', ({ params }) =>
    closeCheckout(findObject(params.id), 'expired'),
  );
  api.post('/v1/billing_portal/sessions', ({ body }) => {
    const url = `https://billing.example.com/${randomUUID()}`;
    return createObject('bps', { object: 'billing_portal.session', url, ...body });
  });
  return api;
}

export function closeCheckout(session, status: Stripe.Checkout.Session.Status) {
  if (session.status !== 'open') {
    throwError(400, `Checkout Session status is ${session.status}, expected open`);
  }
  return Object.assign(session, { status });
}

function throwError(statusCode, message): never {
  throw Object.assign(new Error(message), { statusCode });
}
