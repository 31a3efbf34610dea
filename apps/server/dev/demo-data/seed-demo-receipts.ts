import { randomUUID } from 'node:crypto';
import type { Receipt } from '@shoe-repair/contract/receipt';
import {
  cancelReceiptEndpoint,
  changeReceiptStatusEndpoint,
  createReceiptEndpoint,
  handOverReceiptEndpoint,
} from '@shoe-repair/contract/receipts';
import type { Member } from '@shoe-repair/contract/team';
import { addDays, getCalendarDate, type CalendarDate } from '@shoe-repair/domain/calendar-date';
import type { PhotoStorage } from '../../src/adapters/photo-storage.ts';
import { cancelReceipt } from '../../src/features/receipts/cancel-receipt.ts';
import { changeReceiptStatus } from '../../src/features/receipts/change-receipt-status.ts';
import { createReceipt } from '../../src/features/receipts/create-receipt.ts';
import { handOverReceipt } from '../../src/features/receipts/hand-over-receipt.ts';
import type { MemberContext } from '../../src/http/context.ts';
import { parseInput } from '../../src/http/parse-input.ts';
import { createRandom, type Random } from '../create-random.ts';
import {
  buildDemoPayment,
  buildDemoReceipt,
  buildDemoRework,
  type DemoReceipt,
  type DemoService,
} from './build-demo-receipt.ts';
import { storeDemoPhoto } from './demo-photos.ts';
import { seedDemoPickups } from './seed-demo-pickups.ts';

/** The latest days get more receipts than the rest, which keeps the first start quick. */
const RECENT_DAY_COUNT = 12;
const REWORK_AGE_IN_DAYS = 1;

interface SeedOptions extends Omit<MemberContext, 'member'> {
  members: Member[];
  photoStorage: PhotoStorage;
  historyDayCount: number;
}

interface SeedContext extends SeedOptions {
  random: Random;
  services: DemoService[];
  today: CalendarDate;
}

/** Replays past days through the real operations, so that the data obeys every rule. */
export async function seedDemoReceipts(options: SeedOptions): Promise<void> {
  const random = createRandom(2_027);
  const today = getCalendarDate(options.currentTime, options.business.timeZone);
  const services = await options.transaction
    .selectFrom('services')
    .select(['id', 'builtInKey', 'listPrice'])
    .orderBy('sequence')
    .execute();
  const seed = { ...options, random, services, today };
  const inputs: DemoReceipt[] = [];

  for (let ageInDays = options.historyDayCount; ageInDays >= 0; ageInDays--) {
    const orderDate = addDays(today, -ageInDays);
    const receiptCount =
      ageInDays < RECENT_DAY_COUNT ? random.getInteger(3, 6) : random.getInteger(1, 2);
    for (let index = 0; index < receiptCount; index++) {
      const input = buildDemoReceipt(random, services, orderDate, pickItemCount(seed));
      inputs.push(input);
      await advanceStatus(seed, await createDemoReceipt(seed, input, 9 + index));
    }
    if (ageInDays === REWORK_AGE_IN_DAYS) {
      await createDemoRework(seed, inputs, orderDate);
    }
  }
  await seedDemoPickups(createPastContext(seed, today, 17));
}

function pickItemCount({ random, business }: SeedContext): number {
  return business.plan === 'premium' && random.getBoolean(0.15) ? random.getInteger(2, 3) : 1;
}

/** Reworks the last receipt that was handed over before `orderDate`, if there is one. */
async function createDemoRework(
  seed: SeedContext,
  inputs: DemoReceipt[],
  orderDate: CalendarDate,
): Promise<void> {
  const originalReceipt = await seed.transaction
    .selectFrom('receipts')
    .select('id')
    .where('handedOverAt', '<', new Date(orderDate).toISOString())
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  const originalInput = inputs.find(({ id }) => id === originalReceipt?.id);
  if (originalInput) {
    await createDemoReceipt(seed, buildDemoRework(originalInput, orderDate), 16);
  }
}

async function createDemoReceipt(
  seed: SeedContext,
  input: DemoReceipt,
  hour: number,
): Promise<Receipt> {
  const context = createPastContext(seed, input.orderDate, hour);
  const receipt = await createReceipt(context, parseInput(createReceiptEndpoint, input));
  for (const { article, photoIds } of input.items) {
    for (const [photoIndex, photoId] of photoIds.entries()) {
      await storeDemoPhoto(context, seed.photoStorage, {
        receiptId: receipt.id,
        photoId,
        article,
        photoIndex,
      });
    }
  }
  return receipt;
}

async function advanceStatus(seed: SeedContext, receipt: Receipt): Promise<void> {
  const { random, today } = seed;
  const buildInput = (fields: object) => ({
    receiptId: receipt.id,
    eventId: randomUUID(),
    ...fields,
  });

  if (receipt.pickupDate < today && random.getBoolean(0.04)) {
    const input = buildInput({
      version: receipt.version,
      refund: buildDemoPayment(random, receipt.paidAmount),
    });
    await cancelReceipt(
      createPastContext(seed, receipt.orderDate, 17),
      parseInput(cancelReceiptEndpoint, input),
    );
    return;
  }

  const readyDate = addDays(receipt.pickupDate, random.pickElement([-2, -1, -1, 0, 3, 5]));
  if (readyDate <= today) {
    const input = buildInput({ status: 'ready' });
    await changeReceiptStatus(
      createPastContext(seed, readyDate, 15),
      parseInput(changeReceiptStatusEndpoint, input),
    );
  }

  const handoverDate = addDays(readyDate, random.getBoolean(0.05) ? 40 : random.getInteger(0, 3));
  if (handoverDate <= today) {
    const confirmedBalance = random.getBoolean(0.03) ? receipt.balance : 0;
    const input = buildInput({
      confirmedBalance,
      payment: buildDemoPayment(random, receipt.balance - confirmedBalance),
    });
    await handOverReceipt(
      createPastContext(seed, handoverDate, 16),
      parseInput(handOverReceiptEndpoint, input),
    );
  }
}

/** A random member acts during `hour` UTC on `date`, or now if that is still in the future. */
function createPastContext(
  { transaction, business, members, random, currentTime }: SeedContext,
  date: CalendarDate,
  hour: number,
): MemberContext {
  const time = new Date(date);
  time.setUTCHours(hour, random.getInteger(0, 59));
  return {
    transaction,
    business,
    member: random.pickElement(members),
    currentTime: time < currentTime ? time : currentTime,
  };
}
