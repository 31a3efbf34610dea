import { mergeFormValues } from '../../src/features/receipt-form/merge-form-values';

function buildItemValues(id, overrides = {}) {
  return {
    id,
    services: [],
    description: '',
    price: null,
    photoIds: [],
    photoAnnotations: {},
    ...overrides,
  };
}

function mergeItems(base, edited, latest) {
  return mergeFormValues({ items: base }, { items: edited }, { items: latest }).items;
}

test.each([
  ['only the user', 'mine', 'base', 'mine'],
  ['only the other device', 'base', 'theirs', 'theirs'],
  ['both sides', 'mine', 'theirs', 'mine'],
])('merges a field that %s changed', (_side, edited, latest, expected) => {
  const forms = ['base', edited, latest].map((notes) => ({ notes, items: [] }));

  expect(mergeFormValues(...forms).notes).toBe(expected);
});

test.each([
  ['additions on both sides', ['a'], ['a', 'b'], ['a', 'c'], ['a', 'b', 'c']],
  ['an addition that is already saved', ['a'], ['a', 'b'], ['a', 'b'], ['a', 'b']],
  ["the user's removal", ['a', 'b'], ['a'], ['a', 'b'], ['a']],
  ["the other device's removal", ['a', 'b'], ['a', 'b'], ['b'], ['b']],
  ['removals that would leave no item', ['a', 'b'], ['a'], ['b'], ['b']],
])('merges items with %s', (_change, base, edited, latest, expectedIds) => {
  const itemLists = [base, edited, latest].map((ids) => ids.map((id) => buildItemValues(id)));

  expect(mergeItems(...itemLists).map((item) => item.id)).toEqual(expectedIds);
});

test('applies the photo additions and removals of both sides', () => {
  const [item] = mergeItems(
    [buildItemValues('a', { photoIds: ['1', '2', '3'] })],
    [buildItemValues('a', { photoIds: ['2', '3', 'mine'] })],
    [buildItemValues('a', { photoIds: ['1', '3', 'theirs'] })],
  );

  expect(item.photoIds).toEqual(['3', 'theirs', 'mine']);
});

test('keeps an edited item that the other device removed, without its deleted photos', () => {
  const items = mergeItems(
    [buildItemValues('a', { photoIds: ['1'] }), buildItemValues('b')],
    [buildItemValues('a', { photoIds: ['1'], description: 'Boots' }), buildItemValues('b')],
    [buildItemValues('b')],
  );

  expect(items).toMatchObject([{ id: 'a', description: 'Boots', photoIds: [] }, { id: 'b' }]);
});
