import {
  finishDraftEndpoint,
  listDraftsEndpoint,
  saveDraftEndpoint,
} from '@shoe-repair/contract/drafts';
import { buildReceiptInput } from './receipts.ts';

/** The first save of a draft with the content of `buildReceiptInput`, stopped at Services. */
export function buildDraftInput(member, overrides = {}) {
  const position = { step: 'services', itemIndex: 0 };
  return buildReceiptInput(member, { version: 0, position, ...overrides });
}

/** Returns the saved input with the draft's new `version`, ready to be saved again or finished. */
export async function createDraft(member, overrides) {
  const input = buildDraftInput(member, overrides);
  const { version } = await saveDraft(member, input);
  return { ...input, version };
}

export function saveDraft(member, input) {
  return member.callEndpoint(saveDraftEndpoint, input);
}

export function finishDraft(member, input) {
  return member.callEndpoint(finishDraftEndpoint, input);
}

export async function listDrafts(member) {
  return (await member.callEndpoint(listDraftsEndpoint, {})).data;
}
