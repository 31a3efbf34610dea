import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

export const databaseUrlSchema = z
  .string()
  .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL');

const originSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL', abort: true })
  .refine((url) => new URL(url).pathname === '/', 'must have no path')
  .transform((url) => new URL(url).origin);

const configSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  PUBLIC_URL: originSchema,
  PHOTO_DIRECTORY: z.string(),
  AUTH_SECRET: z
    .string()
    .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must be an IP address or CIDR range',
        ),
      ),
    )
    .default([]),
});

const stripeVariables = {
  STRIPE_SECRET_KEY: z.string().regex(/^[rs]k_\S+$/, 'must start with sk_ or rk_'),
  STRIPE_WEBHOOK_SECRET: z.string().regex(/^whsec_\S+$/, 'must start with whsec_'),
  STRIPE_PRICE_ID: z.string().regex(/^price_\S+$/, 'must start with price_'),
  STRIPE_API_URL: originSchema.default('https://api.stripe.com'),
};

const configWithStripeSchema = configSchema.extend(stripeVariables);

export type Config = z.output<typeof configSchema | typeof configWithStripeSchema>;

/** Throws one error that names every missing or invalid variable, without its value. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  // An empty variable counts as unset, as in `PORT=` from an environment file.
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  // Billing is optional, but one Stripe variable makes the others required.
  const usesStripe = Object.keys(stripeVariables).some((name) => name in variables);
  const result = (usesStripe ? configWithStripeSchema : configSchema).safeParse(variables);
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `  ${name}: ${name in variables ? message : 'is required'}`;
    });
    throw new Error(`invalid environment variables:\n${lines.join('\n')}`);
  }
  return result.data;
}
