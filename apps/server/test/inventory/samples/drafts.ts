import {
  discardDraftEndpoint,
  finishDraftEndpoint,
  getDraftEndpoint,
  listDraftsEndpoint,
  saveDraftEndpoint,
} from '@shoe-repair/contract/drafts';
import { createDraft } from '../../support/drafts.ts';

const access = { role: 'member', plan: 'premium' };

async function createDraftKey(owner) {
  return { id: (await createDraft(owner)).id };
}

export default [
  {
    endpoint: listDraftsEndpoint,
    ...access,
    async createInput(owner) {
      await createDraft(owner);
      return {};
    },
  },
  { endpoint: getDraftEndpoint, ...access, createInput: createDraftKey },
  { endpoint: saveDraftEndpoint, ...access, createInput: (owner) => createDraft(owner) },
  {
    endpoint: finishDraftEndpoint,
    ...access,
    createInput: (owner) => createDraft(owner, { paidAmount: 3_000 }),
  },
  { endpoint: discardDraftEndpoint, ...access, createInput: createDraftKey },
];
