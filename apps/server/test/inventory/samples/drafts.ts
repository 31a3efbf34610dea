import {
  discardDraftEndpoint,
  finishDraftEndpoint,
  getDraftEndpoint,
  listDraftsEndpoint,
  saveDraftEndpoint,
} from '@shoe-repair/contract/drafts';
import { createDraft } from '../../support/drafts.ts';

const DRAFT_ACCESS = { role: 'member', plan: 'premium' };

async function createDraftKey(owner) {
  return { id: (await createDraft(owner)).id };
}

export default [
  {
    endpoint: listDraftsEndpoint,
    ...DRAFT_ACCESS,
    async createInput(owner) {
      await createDraft(owner);
      return {};
    },
  },
  { endpoint: getDraftEndpoint, ...DRAFT_ACCESS, createInput: createDraftKey },
  { endpoint: saveDraftEndpoint, ...DRAFT_ACCESS, createInput: (owner) => createDraft(owner) },
  {
    endpoint: finishDraftEndpoint,
    ...DRAFT_ACCESS,
    createInput: (owner) => createDraft(owner, { paidAmount: 3_000 }),
  },
  { endpoint: discardDraftEndpoint, ...DRAFT_ACCESS, createInput: createDraftKey },
];
