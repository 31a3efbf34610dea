import { useLingui } from '@lingui/react/macro';
import { isItemStep } from '@shoe-repair/domain/draft-steps';
import { AddItemButton } from '../receipt-form/add-item-button';
import { CustomerField } from '../receipt-form/customer/customer-field';
import { DatesField } from '../receipt-form/dates-field';
import { ItemDescriptionField } from '../receipt-form/item-description-field';
import { ItemPhotosField } from '../receipt-form/item-photos-field';
import { NotesField } from '../receipt-form/notes-field';
import { ServiceListField } from '../receipt-form/services/service-list-field';
import { ItemPriceCard } from './item-price-card';
import { ItemSummaryList } from './item-summary-list';
import { ReviewStep } from './review-step';
import { StepTitle } from './step-title';
import type { DraftSync } from './use-draft-sync';
import type { StepNavigation } from './use-step-navigation';

interface StepContentProps {
  steps: StepNavigation;
  sync: DraftSync;
}

export function StepContent({ steps, sync }: StepContentProps) {
  const { step, itemIndex } = steps.position;
  return (
    <>
      {isItemStep(step) && itemIndex > 0 && (
        <ItemSummaryList
          onlyItemIndex={itemIndex - 1}
          savedPhotos={sync.savedPhotos}
          onSelect={steps.jumpToPosition}
        />
      )}
      <StepTitle steps={steps} />
      <StepFields steps={steps} sync={sync} />
    </>
  );
}

function StepFields({ steps, sync }: StepContentProps) {
  const { t } = useLingui();
  const { step, itemIndex } = steps.position;
  switch (step) {
    case 'customer':
      return <CustomerField />;
    case 'pickup':
      return (
        <>
          <DatesField />
          <NotesField />
        </>
      );
    case 'services':
      return <ServiceListField itemIndex={itemIndex} />;
    case 'description':
      return (
        <ItemDescriptionField
          itemIndex={itemIndex}
          labelHidden
          hint={t`Shoes, a bag, a belt: whatever helps you find it on the shelf.`}
          autoFocus
          enterKeyHint="next"
          onSubmitEditing={steps.goForward}
        />
      );
    case 'price':
      return <ItemPriceCard itemIndex={itemIndex} />;
    case 'photos':
      return (
        <>
          <ItemPhotosField
            itemIndex={itemIndex}
            layout="grid"
            hint={t`Photos record the condition at drop-off.`}
            savedPhotos={sync.savedPhotos}
            onPhotosChange={() => sync.saveDraft(steps.position)}
          />
          <AddItemButton itemCount={steps.itemCount} onAdd={steps.addItem} />
        </>
      );
    case 'review':
      return <ReviewStep steps={steps} savedPhotos={sync.savedPhotos} />;
  }
}
