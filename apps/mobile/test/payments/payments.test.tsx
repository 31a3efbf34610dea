import { randomUUID } from 'node:crypto';
import { addPaymentEndpoint, voidPaymentsEndpoint } from '@shoe-repair/contract/payments';
import { getReceiptEndpoint } from '@shoe-repair/contract/receipts';
import { screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../support/builders/build-account';
import { buildPayment, buildReceipt } from '../support/builders/build-receipt';
import { renderReceipt } from '../support/render-receipt';

async function enterCash(user, text) {
  await user.press(screen.getByRole('button', { name: 'Add payment' }));
  await user.paste(await screen.findByLabelText('Cash given'), text);
}

describe('adding', () => {
  test('cash above the balance shows the change and records the balance', async () => {
    const { api, user } = await renderReceipt(buildReceipt({ total: 7_000 }));
    await enterCash(user, '100');

    await user.press(screen.getByRole('button', { name: 'Take $70.00' }));

    expect(screen.getByText('Change').parent).toHaveTextContent('Change$30.00');
    expect(api.getRequests(addPaymentEndpoint)).toMatchObject([{ amount: 7_000, method: 'cash' }]);
  });

  test('switching from cash with change to card resets the amount to the balance', async () => {
    const { user } = await renderReceipt(buildReceipt({ total: 7_000 }));
    await enterCash(user, '100');

    await user.press(screen.getByRole('radio', { name: 'Card' }));

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('70');
  });

  test.each([
    ['70.01', 'Only $70.00 is still owed.'],
    ['0', 'Enter an amount above zero.'],
    ['-5', 'The amount cannot be negative.'],
  ])('a card payment of %s is refused with "%s"', async (text, expectedMessage) => {
    const { api, user } = await renderReceipt(buildReceipt({ total: 7_000 }));
    await user.press(screen.getByRole('button', { name: 'Add payment' }));
    await user.press(await screen.findByRole('radio', { name: 'Card' }));

    await user.paste(screen.getByLabelText('Amount'), text);
    await user.press(screen.getByRole('button', { name: 'Take payment' }));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(api.getRequests(addPaymentEndpoint)).toEqual([]);
  });

  test('offline, the amount is kept and cannot be saved', async () => {
    const { user, setOnline } = await renderReceipt(buildReceipt());
    await enterCash(user, '45');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Take $45.00' })).toBeDisabled();
  });

  test('a retry repeats the request although a refetch already shows the payment', async () => {
    const receipt = buildReceipt({ total: 7_000 });
    const { api, user } = await renderReceipt(receipt);
    api.reject(addPaymentEndpoint, 'networkUnavailable');
    api.respond(getReceiptEndpoint, { ...receipt, paidAmount: 5_000, balance: 2_000, version: 2 });
    await enterCash(user, '50');
    await user.press(screen.getByRole('button', { name: 'Take $50.00' }));
    await screen.findByText('$50.00 paid');

    await user.press(screen.getByRole('button', { name: 'Take $50.00' }));

    const [firstRequest, secondRequest] = api.getRequests(addPaymentEndpoint);
    expect(secondRequest).toEqual(firstRequest);
  });

  test('a second payment of the same amount has its own id', async () => {
    const receipt = buildReceipt({ total: 7_000 });
    const { api, user } = await renderReceipt(receipt);
    api.respond(addPaymentEndpoint, { ...receipt, paidAmount: 2_000, balance: 5_000, version: 2 });
    await enterCash(user, '20');
    await user.press(screen.getByRole('button', { name: 'Take $20.00' }));
    await waitFor(() => expect(screen.queryByLabelText('Cash given')).toBeNull());

    await enterCash(user, '20');
    await user.press(screen.getByRole('button', { name: 'Take $20.00' }));

    const [firstRequest, secondRequest] = api.getRequests(addPaymentEndpoint);
    expect(secondRequest.id).not.toBe(firstRequest.id);
  });
});

describe('voiding', () => {
  const payment = buildPayment({ amount: 10_000 });
  const refund = buildPayment({ amount: 2_000, kind: 'refund' });
  const refundedReceipt = buildReceipt({
    total: 8_000,
    paidAmount: 8_000,
    payments: [payment, refund],
  });

  test('a voided payment is struck through and shows its reason', async () => {
    const voidFields = { voidedAt: '2027-01-09T15:00:00Z', voidReason: 'Entered twice' };

    await renderReceipt(
      buildReceipt({ payments: [buildPayment({ amount: 3_000, ...voidFields })] }),
    );

    expect(screen.getByText('$30.00')).toHaveStyle({ textDecorationLine: 'line-through' });
    expect(screen.getByText('Voided: Entered twice')).toBeOnTheScreen();
  });

  test('requires a reason', async () => {
    const { api, user } = await renderReceipt(buildReceipt({ paidAmount: 3_000 }));
    await user.press(screen.getByRole('button', { name: 'Void payment of $30.00' }));

    await user.press(await screen.findByRole('button', { name: 'Void payment' }));

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
    expect(api.getRequests(voidPaymentsEndpoint)).toEqual([]);
  });

  test('asks before closing with a typed reason', async () => {
    const { user } = await renderReceipt(buildReceipt({ paidAmount: 3_000 }));
    await user.press(screen.getByRole('button', { name: 'Void payment of $30.00' }));
    await user.paste(await screen.findByLabelText('Reason'), 'Card declined');

    await user.press(screen.getByRole('button', { name: 'Close' }));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('refuses to void a refunded payment alone', async () => {
    const { api, user } = await renderReceipt(refundedReceipt);
    await user.press(screen.getByRole('button', { name: 'Void payment of $100.00' }));

    await user.press(await screen.findByRole('button', { name: 'Wrong amount' }));
    await user.press(screen.getByRole('button', { name: 'Void payment' }));

    expect(await screen.findByText('Select what to void together with it.')).toBeOnTheScreen();
    expect(api.getRequests(voidPaymentsEndpoint)).toEqual([]);
  });

  test('voids a payment together with its refund', async () => {
    const { api, user } = await renderReceipt(refundedReceipt);
    await user.press(screen.getByRole('button', { name: 'Void payment of $100.00' }));

    await user.press(await screen.findByRole('checkbox', { name: /Refund/ }));
    await user.press(screen.getByRole('button', { name: 'Wrong amount' }));
    await user.press(screen.getByRole('button', { name: 'Void payment' }));

    expect(api.getRequests(voidPaymentsEndpoint)).toMatchObject([
      { paymentIds: [payment.id, refund.id], reason: 'Wrong amount' },
    ]);
  });

  test("explains why an employee cannot void another member's payment", async () => {
    const account = buildAccount({ member: { role: 'employee' } });
    const payments = [buildPayment({ amount: 3_000, memberId: randomUUID() })];
    const { user } = await renderReceipt(buildReceipt({ paidAmount: 3_000, payments }), {
      account,
    });

    await user.press(screen.getByRole('button', { name: 'Void payment of $30.00' }));

    expect(await screen.findByText(/You can void only your own payments/)).toBeOnTheScreen();
  });
});
