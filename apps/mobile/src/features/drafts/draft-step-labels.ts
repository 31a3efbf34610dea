import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { DraftStep } from '@shoe-repair/domain/draft-steps';

export const DRAFT_STEP_LABELS: Record<DraftStep, MessageDescriptor> = {
  customer: msg`Customer`,
  pickup: msg`Pickup`,
  services: msg`Services`,
  description: msg`Description`,
  price: msg`Price`,
  photos: msg`Photos`,
  review: msg({ message: 'Review', comment: 'The last step of a receipt, where it is checked' }),
};
