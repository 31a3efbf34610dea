import { updateServiceEndpoint } from '@shoe-repair/contract/catalog';
import { listCustomerSuggestionsEndpoint } from '@shoe-repair/contract/customers';
import { createReceiptEndpoint } from '@shoe-repair/contract/receipts';
import { screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../support/builders/build-account';
import { buildPage } from '../support/builders/build-page';
import {
  DYEING,
  HALF_SOLE,
  renderReceiptForm,
  SAVED_CUSTOMER,
  SAVED_CUSTOMER_QUERY,
} from './render-receipt-form';

const SEARCH_LABEL = "Customer's name or phone";

async function renderQuickReceipt(options = {}) {
  const form = await renderReceiptForm({
    url: `/receipts/new?${SAVED_CUSTOMER_QUERY}`,
    ...options,
  });
  await form.toggleCheckbox(/Half-sole/);
  return form;
}

async function submitForm({ api, pressButton }) {
  await pressButton('Save');
  return api.getRequests(createReceiptEndpoint)[0];
}

describe('customer', () => {
  test('the return key starts a new customer, whose phone is sent as E.164', async () => {
    const form = await renderQuickReceipt({ url: '/receipts/new' });

    await form.user.type(screen.getByLabelText(SEARCH_LABEL), 'Ana', { submitEditing: true });
    await form.fillField('Phone', '(212) 555-0188');

    expect((await submitForm(form)).customer).toEqual({ name: 'Ana', phone: '+12125550188' });
  });

  test('"No phone" sends a null phone', async () => {
    const form = await renderQuickReceipt({ url: '/receipts/new' });
    await form.fillField(SEARCH_LABEL, 'Ana');
    await form.pressButton(/New customer/);

    await form.toggleCheckbox('No phone');

    expect((await submitForm(form)).customer).toEqual({ name: 'Ana', phone: null });
  });

  test.each([
    ['', 'Enter a phone number, or choose “No phone”.'],
    ['212 555 01', 'This phone number is too short.'],
  ])('refuses the phone "%s"', async (phone, message) => {
    const form = await renderQuickReceipt({ url: '/receipts/new' });
    await form.fillField(SEARCH_LABEL, 'Ana');
    await form.pressButton(/New customer/);

    await form.fillField('Phone', phone);

    expect(await submitForm(form)).toBeUndefined();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('searching for a known number selects its customer', async () => {
    const { api, fillField } = await renderQuickReceipt({ url: '/receipts/new' });
    api.respond(
      listCustomerSuggestionsEndpoint,
      buildPage([{ ...SAVED_CUSTOMER, receiptCount: 4 }]),
    );

    await fillField(SEARCH_LABEL, '212-555-0147');

    expect(await screen.findByRole('button', { name: 'Change customer' })).toBeOnTheScreen();
  });

  test('offline, does not suggest the customers of the previous search', async () => {
    const { api, fillField, setOnline } = await renderQuickReceipt({ url: '/receipts/new' });
    api.respond(
      listCustomerSuggestionsEndpoint,
      buildPage([{ ...SAVED_CUSTOMER, receiptCount: 4 }]),
    );
    await fillField(SEARCH_LABEL, 'Maria');
    await screen.findByText('Maria Lopez');
    await setOnline(false);

    await fillField(SEARCH_LABEL, 'Jonas');

    await waitFor(() => expect(screen.queryByText('Maria Lopez')).toBeNull());
  });

  test('a known number replaces the new customer with its owner', async () => {
    const form = await renderQuickReceipt({ url: '/receipts/new' });
    form.api.respond(
      listCustomerSuggestionsEndpoint,
      buildPage([{ ...SAVED_CUSTOMER, receiptCount: 4 }]),
    );
    await form.pressButton('New customer');
    await form.fillField('Name', 'Mary');

    await form.fillField('Phone', '212-555-0147');

    expect(await screen.findByText('This number belongs to Maria Lopez.')).toBeOnTheScreen();
    expect((await submitForm(form)).customer).toEqual({ id: SAVED_CUSTOMER.id });
  });
});

describe('services and total', () => {
  test('an empty form asks for a customer and a service', async () => {
    const { pressButton } = await renderReceiptForm({ url: '/receipts/new' });

    await pressButton('Save');

    expect(await screen.findByText('Choose at least one service.')).toBeOnTheScreen();
    expect(screen.getByText(/^Find a customer/)).toBeOnTheScreen();
  });

  test('does not offer an archived service', async () => {
    await renderQuickReceipt();

    expect(screen.queryByRole('checkbox', { name: /Waxing/ })).not.toBeOnTheScreen();
  });

  test('sends an edited service price', async () => {
    const form = await renderQuickReceipt();

    await form.pressButton('Edit prices');
    await form.fillField('Half-sole', '55.50');

    expect((await submitForm(form)).items).toMatchObject([
      { services: [{ serviceId: HALF_SOLE.id, price: 5_550 }], price: null },
    ]);
  });

  test('an unpriced service opens its price, which can become the list price', async () => {
    const { api, toggleCheckbox, fillField, pressButton } = await renderQuickReceipt();

    await toggleCheckbox('Dyeing');
    await fillField('Dyeing', '35');
    await pressButton('Keep $35 as the list price');

    expect(api.getRequests(updateServiceEndpoint)).toMatchObject([
      { serviceId: DYEING.id, listPrice: 3_500 },
    ]);
  });

  test('keeping a list price needs manageServices', async () => {
    const account = buildAccount({ member: { role: 'employee', permissions: [] } });
    const { toggleCheckbox, fillField } = await renderQuickReceipt({ account });

    await toggleCheckbox('Dyeing');
    await fillField('Dyeing', '35');

    expect(screen.queryByRole('button', { name: /list price/ })).not.toBeOnTheScreen();
  });

  test('an overwritten total survives a change of services', async () => {
    const form = await renderQuickReceipt();

    await form.fillField('Total', '90');
    await form.toggleCheckbox(/Heel replacement/);

    expect((await submitForm(form)).items).toMatchObject([{ price: 9_000 }]);
  });

  test('resetting the total restores the sum of the services', async () => {
    const { fillField, pressButton } = await renderQuickReceipt();
    await fillField('Total', '90');

    await pressButton('Reset to $60');

    expect(screen.getByLabelText('Total')).toHaveDisplayValue('60');
  });

  test.each([
    ['1.250', 'Check the separators and decimal places. Write the amount like 1250.50.'],
    ['-5', 'The amount cannot be negative.'],
    ['1e3', 'Use digits only, like 1250.50.'],
    ['10000000001', 'The amount can be at most $10,000,000,000.'],
  ])('refuses the total "%s" with its reason', async (text, message) => {
    const form = await renderQuickReceipt();

    await form.fillField('Total', text);

    expect(await submitForm(form)).toBeUndefined();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('dates', () => {
  test('defaults to today and the usual turnaround', async () => {
    const account = buildAccount({ business: { turnaroundDays: 5 } });

    const request = await submitForm(await renderQuickReceipt({ account }));

    expect(request).toMatchObject({ orderDate: '2027-01-09', pickupDate: '2027-01-14' });
  });

  test('refuses a pickup before the order date', async () => {
    const form = await renderQuickReceipt();

    await form.pressButton('Ordered today');
    await form.user.press(await screen.findByText('20'));

    expect(await submitForm(form)).toBeUndefined();
    expect(screen.getByText('The pickup date cannot be before the order date.')).toBeOnTheScreen();
  });
});

describe('payment', () => {
  test('"In full" follows the total', async () => {
    const form = await renderQuickReceipt();

    await form.toggleCheckbox('In full');
    await form.toggleCheckbox(/Heel replacement/);

    expect((await submitForm(form)).payment).toMatchObject({ amount: 10_000, method: 'cash' });
  });

  test('cash above the total shows the change and records the total', async () => {
    const form = await renderQuickReceipt();

    await form.fillField('Paid now', '100');

    expect(screen.getByText('Change to give').parent).toHaveTextContent(/\$40\.00/);
    expect((await submitForm(form)).payment).toMatchObject({ amount: 6_000 });
  });

  async function renderCardOverpayment() {
    const form = await renderQuickReceipt();
    await form.user.press(screen.getByRole('radio', { name: 'Card' }));
    await form.fillField('Paid now', '100');
    return form;
  }

  test('refuses a card payment above the total', async () => {
    const form = await renderCardOverpayment();

    expect(await submitForm(form)).toBeUndefined();
    expect(screen.getByText('That is more than the total.')).toBeOnTheScreen();
  });

  test('clears the overpayment error when the total covers the payment', async () => {
    const form = await renderCardOverpayment();
    await submitForm(form);
    await screen.findByText('That is more than the total.');

    await form.toggleCheckbox(/Heel replacement/);

    expect(screen.queryByText('That is more than the total.')).not.toBeOnTheScreen();
  });
});

describe('re-renders', () => {
  /** A host element receives a new props object exactly when its component renders again. */
  function getHostProps() {
    return {
      header: screen.getByRole('heading', { name: 'New receipt' }).props,
      customer: screen.getByLabelText(SEARCH_LABEL).props,
      services: screen.getByText('Half-sole').props,
      photos: screen.getByRole('button', { name: /Add photo/ }).props,
      notes: screen.getByLabelText('Notes').props,
      dates: screen.getByText('Tomorrow').props,
      total: screen.getByLabelText('Total').props,
      paidAmount: screen.getByLabelText('Paid now').props,
      method: screen.getByText('Card').props,
      balance: screen.getByText('Owed at pickup').props,
      saveButton: screen.getByText('Save').props,
    };
  }

  test.each([
    [SEARCH_LABEL, ['customer']],
    ['Notes', ['notes']],
    ['Paid now', ['paidAmount', 'balance']],
    ['Total', ['total', 'paidAmount', 'balance']],
  ])('a keystroke in "%s" re-renders only %j', async (label, expectedParts) => {
    const { user, pressButton } = await renderQuickReceipt({ url: '/receipts/new' });
    await pressButton('Add note');
    const previousProps = getHostProps();

    await user.type(screen.getByLabelText(label), '5', { skipBlur: true });

    const renderedParts = Object.entries(getHostProps())
      .filter(([part, props]) => props !== previousProps[part])
      .map(([part]) => part);
    expect(renderedParts).toEqual(expectedParts);
  });
});
