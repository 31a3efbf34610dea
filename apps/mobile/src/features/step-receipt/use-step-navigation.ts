import {
  clampPosition,
  getAdjacentPositions,
  listPositions,
  type DraftPosition,
} from '@shoe-repair/domain/draft-steps';
import { useState } from 'react';
import { useFieldArray, type FieldPath } from 'react-hook-form';
import type { ItemValues, ReceiptFormValues } from '../receipt-form/receipt-form-values';
import { useReceiptFormContext } from '../receipt-form/use-receipt-form';
import type { DraftSync } from './use-draft-sync';

const FIRST_POSITION: DraftPosition = { step: 'customer', itemIndex: 0 };

export type StepNavigation = ReturnType<typeof useStepNavigation>;

/** Entering a position shows it at once and saves the draft in the background. */
export function useStepNavigation(initialPosition: DraftPosition | undefined, sync: DraftSync) {
  const { control, getFieldState, getValues, trigger } = useReceiptFormContext();
  const { fields, append, remove } = useFieldArray({ control, name: 'items', keyName: 'key' });
  const [enteredPosition, setPosition] = useState(initialPosition ?? FIRST_POSITION);
  const itemCount = fields.length;
  // Another device may have removed the item.
  const position = clampPosition(enteredPosition, itemCount);
  const { step, itemIndex } = position;

  function enterPosition(nextPosition: DraftPosition) {
    setPosition(nextPosition);
    sync.saveDraft(nextPosition);
  }

  async function validateStep(): Promise<boolean> {
    // An item without services can still be identified by its description, in the next step.
    const isSkipped = step === 'services' && getValues(`items.${itemIndex}.services`).length === 0;
    return isSkipped || trigger(getFieldNames(position), { shouldFocus: true });
  }

  /** Leaves the current step even if it is incomplete, but not while it holds unreadable text. */
  function jumpToPosition(nextPosition: DraftPosition) {
    if (sync.canSaveDraft()) {
      enterPosition(nextPosition);
    } else {
      void validateStep();
    }
  }

  async function advanceToPosition(nextPosition: DraftPosition) {
    if (await validateStep()) {
      enterPosition(nextPosition);
    }
  }

  function showFirstInvalidStep() {
    const invalidPosition = listPositions(itemCount).find((candidate) =>
      getFieldNames(candidate).some((name) => getFieldState(name).invalid),
    );
    if (invalidPosition) {
      enterPosition(invalidPosition);
    }
  }

  function addItem(item: ItemValues) {
    append(item, { shouldFocus: false });
    enterPosition({ step: 'services', itemIndex: itemCount });
  }

  function removeItem(removedIndex: number) {
    remove(removedIndex);
    enterPosition({ step: 'review', itemIndex: 0 });
  }

  const { previous, next } = getAdjacentPositions(position, itemCount);
  return {
    position,
    itemCount,
    /** Changes with the step and with the item that it shows. */
    stepKey: `${step}:${fields[itemIndex]?.id}`,
    nextStep: next?.step,
    goBack: previous && (() => jumpToPosition(previous)),
    goForward: () => next && advanceToPosition(next),
    jumpToPosition,
    showFirstInvalidStep,
    addItem,
    removeItem,
  };
}

function getFieldNames({ step, itemIndex }: DraftPosition): FieldPath<ReceiptFormValues>[] {
  switch (step) {
    case 'customer':
      return ['customer'];
    case 'pickup':
      return ['pickupDate', 'notes'];
    case 'services':
    case 'description':
    case 'price':
      return [`items.${itemIndex}.${step}`];
    case 'photos':
      return [`items.${itemIndex}.photoIds`];
    case 'review':
      return [];
  }
}
