import { annotatePhotoEndpoint } from '@shoe-repair/contract/photos';
import { getReceiptEndpoint } from '@shoe-repair/contract/receipts';
import { screen } from '@testing-library/react-native';
import { renderReceiptForm } from '../receipt-forms/render-receipt-form';
import { buildAccount } from '../support/builders/build-account';
import {
  buildAnnotation,
  buildItem,
  buildPhoto,
  buildReceipt,
} from '../support/builders/build-receipt';
import { CURRENT_TIME } from '../support/current-time';
import { createFakeApi } from '../support/fake-api';
import { addAnnotation, getAnnotationLabels, openAnnotationEditor } from './annotation-editor';

const SCUFF = buildAnnotation({ kind: 'scuff', x: 0.1, y: 0.1 });
const STAIN = buildAnnotation({ kind: 'stain', x: 0.9, y: 0.5 });
const NINE_ANNOTATIONS = Array.from({ length: 9 }, () => buildAnnotation());
const PHOTO = buildPhoto();
const ITEM = buildItem();
const RECEIPT = buildReceipt();

function buildAnnotatedReceipt(annotations) {
  return { ...RECEIPT, items: [{ ...ITEM, photos: [{ ...PHOTO, annotations }] }] };
}

function renderAnnotatedReceipt(receipt, options = {}) {
  const api = createFakeApi();
  api.respond(getReceiptEndpoint, receipt);
  api.respond(annotatePhotoEndpoint, ({ annotations }) => buildAnnotatedReceipt(annotations));
  return renderReceiptForm({ url: `/receipts/${receipt.id}`, api, ...options });
}

async function renderEditor(annotations, options) {
  const app = await renderAnnotatedReceipt(buildAnnotatedReceipt(annotations), options);
  await openAnnotationEditor(app);
  return app;
}

async function saveWithConflict({ api, pressButton }, storedAnnotations) {
  api.reject(annotatePhotoEndpoint, 'versionConflict');
  api.respond(getReceiptEndpoint, buildAnnotatedReceipt(storedAnnotations));
  await pressButton('Save marks');
  await screen.findByText(/The saved marks changed in the meantime/);
}

test('a tile states its annotation count', async () => {
  await renderAnnotatedReceipt(buildAnnotatedReceipt([SCUFF, STAIN]));

  const tile = await screen.findByRole('button', { name: 'Photo 1 of 1, 2 damage marks' });

  expect(tile).toHaveTextContent('2');
});

test('the history describes a change', async () => {
  const change = { type: 'photosAnnotated', addedCount: 2, changedCount: 0, removedCount: 1 };
  const events = [{ id: RECEIPT.id, createdAt: CURRENT_TIME, memberName: 'Sam', change }];

  await renderAnnotatedReceipt({ ...RECEIPT, events });

  expect(await screen.findByText('2 damage marks added\n1 damage mark removed')).toBeOnTheScreen();
});

test('the viewer lists an annotation once it is saved', async () => {
  const { user, pressButton } = await renderEditor([]);
  await addAnnotation('bottom right');
  await user.press(screen.getByRole('radio', { name: 'Tear' }));

  await pressButton('Save marks');

  expect(
    await screen.findByRole('listitem', { name: 'Mark 1: Tear, bottom right' }),
  ).toBeOnTheScreen();
});

test('removing an annotation renumbers the rest', async () => {
  const { user, pressButton } = await renderEditor([SCUFF, STAIN]);
  await user.press(screen.getByRole('radio', { name: /^Mark 1/ }));

  await pressButton('Remove mark 1');

  expect(getAnnotationLabels()).toEqual(['Mark 1: Stain, right']);
});

test('refuses a tenth annotation and states the limit', async () => {
  await renderEditor(NINE_ANNOTATIONS);

  await addAnnotation('middle');

  expect(await screen.findByText('A photo can have up to 9 marks.')).toBeOnTheScreen();
  expect(getAnnotationLabels()).toHaveLength(9);
});

test('a member without editReceipts cannot select a saved annotation', async () => {
  const account = buildAccount({ member: { role: 'employee', permissions: [] } });
  const { user } = await renderEditor([SCUFF], { account });

  await user.press(screen.getByRole('radio', { name: /^Mark 1/ }));

  expect(await screen.findByText(/permission to change saved marks/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove mark 1' })).not.toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  const { user } = await renderEditor([]);
  await addAnnotation('top');

  await user.press(screen.getAllByRole('button', { name: 'Back' }).at(-1));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('explains why Save is disabled while offline', async () => {
  const { setOnline } = await renderEditor([]);

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Save marks' })).toBeDisabled();
  expect(screen.getByText(/Marks can be saved when the connection is back/)).toBeOnTheScreen();
});

test('repeats the same request after a network error', async () => {
  const { api, pressButton } = await renderEditor([]);
  await addAnnotation('top');
  api.reject(annotatePhotoEndpoint, 'networkUnavailable');
  await pressButton('Save marks');
  await screen.findByText(/The server cannot be reached/);

  await pressButton('Save marks');

  const [first, second] = api.getRequests(annotatePhotoEndpoint);
  expect(second).toEqual(first);
});

test("after a conflict, the next save also has the other device's annotations", async () => {
  const app = await renderEditor([]);
  await addAnnotation('middle');
  await saveWithConflict(app, [STAIN]);

  await app.pressButton('Save marks');

  expect(app.api.getRequests(annotatePhotoEndpoint)[1]).toMatchObject({
    baseAnnotations: [STAIN],
    annotations: [STAIN, { kind: 'scuff', x: 0.5, y: 0.5 }],
  });
});

test('does not save a merge that exceeds the limit', async () => {
  const app = await renderEditor([]);
  await addAnnotation('middle');

  await saveWithConflict(app, NINE_ANNOTATIONS);

  expect(screen.getByText('A photo has too many marks. Remove some.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save marks' })).toBeDisabled();
});
