import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { isItemStep, type DraftStep } from '@shoe-repair/domain/draft-steps';
import { LargeTitleHeader } from '../../ui/large-title-header';
import { formatItemTitle } from '../receipt-form/format-item-title';
import { RemoveItemButton } from '../receipt-form/remove-item-button';
import type { StepNavigation } from './use-step-navigation';

const STEP_TITLES: Record<DraftStep, MessageDescriptor> = {
  customer: msg`Who is it for?`,
  pickup: msg`When is it ready?`,
  services: msg`What does it need?`,
  description: msg`What is it?`,
  price: msg`What does it cost?`,
  photos: msg`How does it look?`,
  review: msg`Is everything right?`,
};

export function StepTitle({ steps }: { steps: StepNavigation }) {
  const { t } = useLingui();
  const { step, itemIndex } = steps.position;
  const canRemoveItem = isItemStep(step) && steps.itemCount > 1;
  return (
    <LargeTitleHeader
      title={t(STEP_TITLES[step])}
      overline={isItemStep(step) ? formatItemTitle(itemIndex) : undefined}
      actions={
        canRemoveItem && <RemoveItemButton itemIndex={itemIndex} onRemove={steps.removeItem} />
      }
    />
  );
}
