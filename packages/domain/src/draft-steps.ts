/** The steps that repeat for each item. */
export const ITEM_STEPS = ['services', 'description', 'price', 'photos'] as const;
export type ItemStep = (typeof ITEM_STEPS)[number];

export const DRAFT_STEPS = ['customer', 'pickup', ...ITEM_STEPS, 'review'] as const;
export type DraftStep = (typeof DRAFT_STEPS)[number];

export interface DraftPosition {
  step: DraftStep;
  /** The item that an item step shows. */
  itemIndex: number;
}

export function isItemStep(step: DraftStep): step is ItemStep {
  return ITEM_STEPS.some((itemStep) => itemStep === step);
}

/** Returns every position of a draft with `itemCount` items, in order. */
export function listPositions(itemCount: number): DraftPosition[] {
  const itemPositions = Array.from({ length: itemCount }, (_, itemIndex) =>
    ITEM_STEPS.map((step) => ({ step, itemIndex })),
  );
  return [
    { step: 'customer', itemIndex: 0 },
    { step: 'pickup', itemIndex: 0 },
    ...itemPositions.flat(),
    { step: 'review', itemIndex: 0 },
  ];
}

export function getAdjacentPositions(
  { step, itemIndex }: DraftPosition,
  itemCount: number,
): { previous?: DraftPosition; next?: DraftPosition } {
  const positions = listPositions(itemCount);
  const index = positions.findIndex(
    (position) => position.step === step && (!isItemStep(step) || position.itemIndex === itemIndex),
  );
  return { previous: positions[index - 1], next: positions[index + 1] };
}

/** Moves `position` to the last item if its own item has been removed. */
export function clampPosition(
  { step, itemIndex }: DraftPosition,
  itemCount: number,
): DraftPosition {
  return { step, itemIndex: Math.min(itemIndex, itemCount - 1) };
}
