import {
  discardDraftEndpoint,
  finishDraftEndpoint,
  getDraftEndpoint,
  listDraftsEndpoint,
  saveDraftEndpoint,
} from '@shoe-repair/contract/drafts';
import { createMemberRoute } from '../../http/route.ts';
import { discardDraft } from './discard-draft.ts';
import { finishDraft } from './finish-draft.ts';
import { getDraft } from './get-draft.ts';
import { listDrafts } from './list-drafts.ts';
import { saveDraft } from './save-draft.ts';

export const draftRoutes = [
  createMemberRoute(listDraftsEndpoint, listDrafts),
  createMemberRoute(getDraftEndpoint, (context, { id }) => getDraft(context, id)),
  createMemberRoute(saveDraftEndpoint, saveDraft),
  createMemberRoute(finishDraftEndpoint, finishDraft),
  createMemberRoute(discardDraftEndpoint, discardDraft),
];
