import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  changeItemStatus,
  createThreeItemReceipt,
  getItemStatuses,
  handOverItems,
} from '../support/pickup.ts';
import {
  buildEditInput,
  buildItemInput,
  buildPaymentInput,
  cancelReceipt,
  changeStatus,
  editReceipt,
  getEventTypes,
  getReceipt,
  handOverReceipt,
} from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner } from '../support/users.ts';

const server = await setUpTestServer();

async function createOwnerWithReceipt() {
  const owner = await createOwner(server, { plan: 'premium' });
  return { owner, receipt: await createThreeItemReceipt(owner) };
}

describe('item status', () => {
  test('one ready item leaves the receipt open and is named in the event', async () => {
    const { owner, receipt } = await createOwnerWithReceipt();

    const result = await changeItemStatus(owner, receipt, [1], 'ready');

    expect(result).toMatchObject({ status: 'open', readyAt: null, version: receipt.version + 1 });
    expect(getItemStatuses(result)).toEqual(['open', 'ready', 'open']);
    expect(result.events[0].change).toEqual({
      type: 'itemStatusChanged',
      status: 'ready',
      itemNumbers: [2],
    });
  });

  test('the last ready item makes the receipt ready', async () => {
    const { owner, receipt } = await createOwnerWithReceipt();
    await changeItemStatus(owner, receipt, [0, 1], 'ready');

    const result = await changeItemStatus(owner, receipt, [2], 'ready');

    expect(result).toMatchObject({ status: 'ready', readyAt: expect.any(String) });
  });

  test('reopening one item reopens the receipt and leaves the other items ready', async () => {
    const { owner, receipt } = await createOwnerWithReceipt();
    await changeStatus(owner, receipt.id, 'ready');

    const result = await changeItemStatus(owner, receipt, [0], 'open');

    expect(result).toMatchObject({ status: 'open', readyAt: null });
    expect(getItemStatuses(result)).toEqual(['open', 'ready', 'ready']);
  });

  test('concurrent changes of different items all count toward the receipt status', async () => {
    const { owner, receipt } = await createOwnerWithReceipt();

    await Promise.all([0, 1, 2].map((index) => changeItemStatus(owner, receipt, [index], 'ready')));

    expect((await getReceipt(owner, receipt.id)).status).toBe('ready');
  });

  test('rejects an item of another receipt', async () => {
    const { owner, receipt } = await createOwnerWithReceipt();
    const otherReceipt = await createThreeItemReceipt(owner);

    const request = changeStatus(owner, receipt.id, 'ready', {
      itemIds: [otherReceipt.items[0].id],
    });

    await expect(request).rejects.toMatchObject({ code: 'notFound' });
  });

  test('rejects an item of a cancelled receipt', async () => {
    const { owner, receipt } = await createOwnerWithReceipt();
    await cancelReceipt(owner, receipt);

    const request = changeItemStatus(owner, receipt, [0], 'ready');

    await expect(request).rejects.toMatchObject({ code: 'invalidStatus' });
  });
});

describe('item handover', () => {
  test('hands over one item with a payment and keeps the receipt open', async () => {
    const { owner, receipt } = await createOwnerWithReceipt();

    const result = await handOverItems(owner, receipt, [0], {
      payment: buildPaymentInput(3_000),
      confirmedBalance: 6_000,
    });

    expect(result).toMatchObject({ status: 'open', balance: 6_000, handedOverAt: null });
    expect(getItemStatuses(result)).toEqual(['handedOver', 'open', 'open']);
  });

  test('requires the confirmation of an unpaid balance', async () => {
    const { owner, receipt } = await createOwnerWithReceipt();

    const request = handOverItems(owner, receipt, [0], { confirmedBalance: 0 });

    await expect(request).rejects.toMatchObject({ code: 'unpaidBalance' });
  });

  test('a repeated request has one effect', async () => {
    const { owner, receipt } = await createOwnerWithReceipt();
    const input = { eventId: randomUUID(), payment: buildPaymentInput(3_000) };
    await handOverItems(owner, receipt, [0], input);

    const result = await handOverItems(owner, receipt, [0], input);

    expect(getEventTypes(result)).toEqual(['created', 'paymentAdded', 'itemStatusChanged']);
  });

  test('the last items hand over the receipt', async () => {
    const { owner, receipt } = await createOwnerWithReceipt();
    await handOverItems(owner, receipt, [0]);

    const result = await handOverItems(owner, receipt, [1, 2]);

    expect(result).toMatchObject({ status: 'handedOver', handedOverAt: expect.any(String) });
  });

  test('a handover without itemIds covers the remaining items', async () => {
    const { owner, receipt } = await createOwnerWithReceipt();
    await handOverItems(owner, receipt, [0]);

    const result = await handOverReceipt(owner, receipt.id, { confirmedBalance: 9_000 });

    expect(getItemStatuses(result)).toEqual(['handedOver', 'handedOver', 'handedOver']);
  });
});

describe('an item that was handed over alone', () => {
  async function handOverFirstItem() {
    const { owner, receipt: openReceipt } = await createOwnerWithReceipt();
    const receipt = await handOverItems(owner, openReceipt, [0]);
    return { owner, receipt, items: buildEditInput(receipt).items };
  }

  test('keeps its status when the receipt is marked ready and reopened', async () => {
    const { owner, receipt } = await handOverFirstItem();
    await changeStatus(owner, receipt.id, 'ready');

    const result = await changeStatus(owner, receipt.id, 'open');

    expect(getItemStatuses(result)).toEqual(['handedOver', 'open', 'open']);
  });

  test.each([
    ['reopening it', ({ owner, receipt }) => changeItemStatus(owner, receipt, [0], 'open')],
    ['a second handover', ({ owner, receipt }) => handOverItems(owner, receipt, [0, 1])],
    ['cancelling the receipt', ({ owner, receipt }) => cancelReceipt(owner, receipt)],
    [
      'removing it',
      ({ owner, receipt, items }) => editReceipt(owner, receipt, { items: items.slice(1) }),
    ],
  ])('rejects %s', async (_title, sendRequest) => {
    const request = sendRequest(await handOverFirstItem());

    await expect(request).rejects.toMatchObject({ code: 'invalidStatus' });
  });

  test('rejects another description', async () => {
    const { owner, receipt, items } = await handOverFirstItem();

    const request = editReceipt(owner, receipt, {
      items: items.with(0, { ...items[0], description: 'Red sandals' }),
    });

    await expect(request).rejects.toMatchObject({ code: 'invalidStatus' });
  });

  test('rejects other services', async () => {
    const { owner, receipt, items } = await handOverFirstItem();
    const services = [{ serviceId: owner.services[5].id, price: 100 }];

    const request = editReceipt(owner, receipt, {
      items: items.with(0, { ...items[0], services }),
    });

    await expect(request).rejects.toMatchObject({ code: 'invalidStatus' });
  });

  test('rejects a higher price, even if the total falls', async () => {
    const { owner, receipt, items } = await handOverFirstItem();

    const request = editReceipt(owner, receipt, {
      items: [{ ...items[0], price: 3_001 }, items[1]],
    });

    await expect(request).rejects.toMatchObject({ code: 'priceIncreaseAfterHandover' });
  });

  test('accepts a lower price, and a higher price of another item', async () => {
    const { owner, receipt, items } = await handOverFirstItem();

    const result = await editReceipt(owner, receipt, {
      items: [
        { ...items[0], price: 2_000 },
        { ...items[1], price: 9_000 },
      ],
    });

    expect(result.total).toBe(11_000);
  });

  test('makes the receipt handed over once the other items are removed', async () => {
    const { owner, receipt, items } = await handOverFirstItem();

    const result = await editReceipt(owner, receipt, { items: [items[0]] });

    expect(result.status).toBe('handedOver');
  });
});

test('adding an item to a ready receipt reopens the receipt', async () => {
  const { owner, receipt: openReceipt } = await createOwnerWithReceipt();
  const receipt = await changeStatus(owner, openReceipt.id, 'ready');

  const result = await editReceipt(owner, receipt, {
    items: [...buildEditInput(receipt).items, buildItemInput(owner)],
  });

  expect(result.status).toBe('open');
  expect(getItemStatuses(result)).toEqual(['ready', 'ready', 'ready', 'open']);
});
