import { createCheckoutEndpoint, getPremiumPriceEndpoint } from '@shoe-repair/contract/billing';
import { describe, expect, test } from 'vitest';
import { parseConfig } from '../../src/config.ts';
import { deliverEvent, signEvent } from '../support/fake-stripe/start-fake-stripe.ts';
import { REQUIRED_VARIABLES } from '../support/required-variables.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner } from '../support/users.ts';

const STRIPE_VARIABLES = {
  STRIPE_SECRET_KEY: 'sk_test_1',
  STRIPE_WEBHOOK_SECRET: 'whsec_1',
  STRIPE_PRICE_ID: 'price_1',
};

const server = await setUpTestServer({ billingProvider: null });

describe('parseConfig', () => {
  test('does not require the Stripe variables', () => {
    expect(parseConfig(REQUIRED_VARIABLES)).not.toHaveProperty('STRIPE_SECRET_KEY');
  });

  test('reads the Stripe variables', () => {
    expect(parseConfig({ ...REQUIRED_VARIABLES, ...STRIPE_VARIABLES })).toMatchObject(
      STRIPE_VARIABLES,
    );
  });

  test.each([
    ['STRIPE_WEBHOOK_SECRET', undefined],
    ['STRIPE_SECRET_KEY', 'pk_test_1'],
    ['STRIPE_PRICE_ID', 'prod_1'],
    ['STRIPE_API_URL', 'localhost'],
  ])('names %s when its value is %s', (name, value) => {
    const environment = { ...REQUIRED_VARIABLES, ...STRIPE_VARIABLES, [name]: value };

    expect(() => parseConfig(environment)).toThrow(name);
  });
});

describe('without a billing provider', () => {
  test('returns no price', async () => {
    const owner = await createOwner(server);

    expect(await owner.callEndpoint(getPremiumPriceEndpoint, {})).toEqual({ monthlyPrice: null });
  });

  test('rejects a checkout', async () => {
    const owner = await createOwner(server);

    await expect(owner.callEndpoint(createCheckoutEndpoint, {})).rejects.toMatchObject({
      code: 'billingUnavailable',
    });
  });

  test('rejects an event', async () => {
    expect(await deliverEvent(server, signEvent('invoice.paid', { customer: 'cus_1' }))).toBe(503);
  });
});
