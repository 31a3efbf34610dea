import { expect, test } from 'vitest';
import { requestDeletion } from '../support/account-deletion.ts';
import { listBusinessFiles, runCleanupAt } from '../support/cleanup.ts';
import { setUpStripeServer } from '../support/fake-stripe/set-up-stripe-server.ts';
import { declarePhoto, uploadPhoto } from '../support/photos.ts';
import { createEmployee, createOwner } from '../support/users.ts';

const ERASURE_TIME = '2027-01-16T10:00Z';
const RETRY_TIME = '2027-01-16T10:30Z';

const { server, stripe, sendEvent, completeCheckout, buySubscription } = await setUpStripeServer();

const throwOutageError = () => Promise.reject(new Error('simulated outage'));

function getConfirmationSubjects({ email }) {
  const subjects = server.mailer.getEmails(email).map(({ subject }) => subject);
  return subjects.filter((subject) => subject.endsWith('deleted'));
}

async function arrangeSubscriberDeletion() {
  const owner = await createOwner(server);
  const subscription = await buySubscription(owner);
  await requestDeletion(owner);
  return { owner, subscription };
}

test.each([
  ['Your business and account have been deleted', () => createOwner(server)],
  ['Your account has been deleted', async () => createEmployee(await createOwner(server))],
])('confirms the erasure with "%s"', async (subject, createUser) => {
  const client = await createUser();
  await requestDeletion(client);

  await runCleanupAt(server, ERASURE_TIME);

  expect(getConfirmationSubjects(client)).toEqual([subject]);
});

test('concurrent runs send one confirmation and do not fail', async () => {
  const { owner } = await arrangeSubscriberDeletion();

  const errors = await Promise.all([1, 2, 3].map(() => runCleanupAt(server, ERASURE_TIME)));

  expect(errors.flat()).toEqual([]);
  expect(getConfirmationSubjects(owner)).toHaveLength(1);
});

test('cancels a subscription whose event never arrived', async () => {
  const owner = await createOwner(server);
  const subscription = await completeCheckout(owner);
  await requestDeletion(owner);

  await runCleanupAt(server, ERASURE_TIME);

  expect(subscription.status).toBe('canceled');
});

test('acknowledges the cancellation event of an erased business', async () => {
  const { subscription } = await arrangeSubscriberDeletion();
  await runCleanupAt(server, ERASURE_TIME);

  expect(await sendEvent('customer.subscription.deleted', subscription)).toBe(200);
});

test('sends no confirmation while the subscription cannot be cancelled', async () => {
  const { owner } = await arrangeSubscriberDeletion();
  stripe.hooks.isUnavailable = true;

  await runCleanupAt(server, ERASURE_TIME);

  expect(getConfirmationSubjects(owner)).toEqual([]);
});

test.each([
  ['billingProvider', 'deleteCustomer'],
  ['mailer', 'sendEmail'],
  ['photoStorage', 'deletePath'],
])('completes the erasure in a later run after %s.%s fails', async (dependencyName, methodName) => {
  const { owner, subscription } = await arrangeSubscriberDeletion();
  await uploadPhoto(owner, await declarePhoto(owner));
  const errors = await runCleanupAt(server, ERASURE_TIME, {
    [dependencyName]: { ...server.dependencies[dependencyName], [methodName]: throwOutageError },
  });

  await runCleanupAt(server, RETRY_TIME);

  expect(errors).toContainEqual(new Error('simulated outage'));
  expect(subscription.status).toBe('canceled');
  expect(await listBusinessFiles(owner)).toEqual([]);
  expect(getConfirmationSubjects(owner)).toHaveLength(1);
});

test("one rejected email does not block another user's confirmation", async () => {
  const [firstOwner, secondOwner] = [await createOwner(server), await createOwner(server)];
  await requestDeletion(firstOwner);
  await requestDeletion(secondOwner);
  const sendEmail = (email) =>
    email.to === firstOwner.email ? throwOutageError() : server.mailer.sendEmail(email);

  await runCleanupAt(server, ERASURE_TIME, { mailer: { sendEmail } });

  expect(getConfirmationSubjects(secondOwner)).toHaveLength(1);
});

test.each([
  ['2027-01-23T09:59Z', 1],
  ['2027-01-23T10:00Z', 0],
])(
  'at %s, an address that rejects every email is stored in %i rows',
  async (time, expectedRowCount) => {
    const owner = await createOwner(server);
    await requestDeletion(owner);
    const overrides = { mailer: { sendEmail: throwOutageError } };
    await runCleanupAt(server, ERASURE_TIME, overrides);

    await runCleanupAt(server, time, overrides);

    const rows = await server.database
      .selectFrom('pendingErasures')
      .selectAll()
      .where('email', '=', owner.email)
      .execute();
    expect(rows).toHaveLength(expectedRowCount);
  },
);
