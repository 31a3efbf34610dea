import { randomUUID } from 'node:crypto';
import { listDraftsEndpoint, saveDraftEndpoint } from '@shoe-repair/contract/drafts';
import { DEMO_ARTICLES } from '../../apps/server/dev/demo-data/demo-content.ts';
import { renderPhoto } from '../../apps/server/dev/demo-data/demo-photos.ts';
import { createDraft, saveDraft } from '../../apps/server/test/support/drafts.ts';
import { uploadPhoto } from '../../apps/server/test/support/photos.ts';
import { buildItemInput } from '../../apps/server/test/support/receipts.ts';
import { createOwner } from '../../apps/server/test/support/users.ts';
import { createOwnerWithPrices, pressButton } from '../support/receipt-form.ts';
import type { Scenario, ScenarioContext } from '../support/scenario.ts';

/** Two items with one photo each, stopped at `step` of the second item. */
async function createSampleDraft(server, step) {
  const owner = await createOwnerWithPrices(server, { plan: 'premium' });
  const items = ['Brown brogues', 'White runners'].map((description) =>
    buildItemInput(owner, { description, servicePrice: 2_500, photoIds: [randomUUID()] }),
  );
  items[1].services.push({ serviceId: owner.services[1].id, price: 3_500 });
  const draft = await createDraft(owner, {
    customer: { name: 'Amira Haddad', phone: '+353855550188' },
    notes: 'Needed for a wedding',
    items,
    position: { step, itemIndex: 1 },
  });
  for (const [index, { photoIds }] of items.entries()) {
    const content = await renderPhoto(DEMO_ARTICLES[index], 0);
    await uploadPhoto(owner, { receiptId: draft.id, photoId: photoIds[0] }, content);
  }
  return { owner, draft };
}

async function openStep({ page, server, openApp }: ScenarioContext, step: string) {
  const { owner, draft } = await createSampleDraft(server, step);
  await openApp(owner, `/drafts/${draft.id}`);
  await page.getByRole('progressbar').first().waitFor();
  return { owner, draft };
}

async function openDraftList({ page, server, openApp }: ScenarioContext) {
  const { owner } = await createSampleDraft(server, 'price');
  await createDraft(owner);
  await openApp(owner, '/drafts');
  await page.getByText('Amira Haddad').waitFor();
}

async function openEmptyDraftList({ server, openApp }: ScenarioContext) {
  await openApp(await createOwner(server, { plan: 'premium' }), '/drafts');
}

export const scenarios: Scenario[] = [
  ...['customer', 'pickup', 'description', 'price', 'photos', 'review'].map((step) => ({
    name: `step-receipt-${step}`,
    isMainScreen: step === 'review',
    run: async (context) => void (await openStep(context, step)),
  })),
  {
    name: 'step-receipt-services',
    isMainScreen: true,
    async run(context) {
      const { page, translate } = context;
      await openStep(context, 'description');
      await pressButton(page, translate('Back'));
      await page.getByRole('checkbox').first().waitFor();
      await page.getByText(translate('Draft saved')).waitFor();
    },
  },
  {
    name: 'step-receipt-remove-item',
    async run(context) {
      await openStep(context, 'price');
      await pressButton(context.page, 'Remove item 2');
      await context.page.getByRole('dialog', { name: 'Remove item 2?' }).waitFor();
    },
  },
  {
    name: 'step-receipt-not-saved',
    async run(context) {
      await context.network.abort(saveDraftEndpoint);
      await openStep(context, 'description');
      await pressButton(context.page, 'Next: price');
      await context.page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'step-receipt-changed-elsewhere',
    async run(context) {
      const { owner, draft } = await openStep(context, 'photos');
      await saveDraft(owner, { ...draft, notes: 'Call before noon' });
      await pressButton(context.page, 'Next: review');
      await context.page.getByText('Call before noon').waitFor();
    },
  },
  { name: 'drafts', isMainScreen: true, run: openDraftList },
  {
    name: 'drafts-discard',
    async run(context) {
      await openDraftList(context);
      await pressButton(context.page, 'Discard draft: Amira Haddad');
      await context.page.getByRole('button', { name: 'Keep draft' }).waitFor();
    },
  },
  {
    name: 'drafts-empty',
    async run(context) {
      await openEmptyDraftList(context);
      await context.page.getByText('No drafts').waitFor();
    },
  },
  {
    name: 'drafts-loading',
    async run(context) {
      await context.network.suspend(listDraftsEndpoint);
      await openEmptyDraftList(context);
      await context.page.getByRole('heading', { name: 'Drafts' }).waitFor();
    },
  },
  {
    name: 'drafts-error',
    async run(context) {
      await context.network.reject(listDraftsEndpoint, 'internalError');
      await openEmptyDraftList(context);
      await context.page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
];
