import { parseArgs } from 'node:util';
import { emailSchema } from '@shoe-repair/contract/auth';
import { calendarDateSchema } from '@shoe-repair/contract/field-schemas';
import { z } from 'zod';
import { databaseUrlSchema } from './config.ts';
import { createDatabase, createPool } from './database/database.ts';
import { describeError } from './describe-error.ts';
import { grantPremium } from './features/billing/grant-premium.ts';

const USAGE = 'usage: npm run premium:grant -- --owner-email EMAIL --premium-until YYYY-MM-DD';

const inputSchema = z.object({
  'owner-email': emailSchema,
  'premium-until': calendarDateSchema,
  DATABASE_URL: databaseUrlSchema,
});

function parseCommandInput() {
  const { values } = parseArgs({
    options: { 'owner-email': { type: 'string' }, 'premium-until': { type: 'string' } },
  });
  const result = inputSchema.safeParse({ ...values, DATABASE_URL: process.env.DATABASE_URL });
  if (!result.success) {
    throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);
  }
  return result.data;
}

try {
  const input = parseCommandInput();
  await using database = createDatabase(createPool(input.DATABASE_URL));
  const business = await grantPremium(database, input['owner-email'], input['premium-until']);
  if (!business) {
    throw new Error(`--owner-email ${input['owner-email']} is not the owner of a business`);
  }
  console.log(`${business.name} has Premium until ${business.premiumUntil}`);
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
