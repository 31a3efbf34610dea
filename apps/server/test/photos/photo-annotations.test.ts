import { randomUUID } from 'node:crypto';
import { getPhotoEndpoint } from '@shoe-repair/contract/photos';
import { describe, expect, test } from 'vitest';
import { createDraft, finishDraft, listDrafts } from '../support/drafts.ts';
import {
  annotatePhoto,
  buildAnnotation,
  getFirstPhotoAnnotations,
} from '../support/photo-annotations.ts';
import { declarePhoto, uploadPhoto } from '../support/photos.ts';
import { buildItemInput, createReceipt, editReceipt, getEventTypes } from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createEmployee, createOwner } from '../support/users.ts';

const server = await setUpTestServer();

const SCUFF = buildAnnotation({ kind: 'scuff', x: 0.125, y: 1 });
const STAIN = buildAnnotation({ kind: 'stain', x: 0, y: 0.5 });

function buildAnnotatedItem(owner, annotations) {
  const photoId = randomUUID();
  return buildItemInput(owner, {
    photoIds: [photoId],
    photoAnnotations: { [photoId]: annotations },
  });
}

async function createAnnotatedReceipt(annotations) {
  const owner = await createOwner(server);
  const item = buildAnnotatedItem(owner, annotations);
  const receipt = await createReceipt(owner, { items: [item] });
  return { owner, item, receipt, photoKey: { receiptId: receipt.id, photoId: item.photoIds[0] } };
}

describe('at intake', () => {
  test('saves annotations in order before the photo is uploaded', async () => {
    const { receipt } = await createAnnotatedReceipt([STAIN, SCUFF]);

    expect(receipt.items[0].photos).toMatchObject([
      { isUploaded: false, annotations: [STAIN, SCUFF] },
    ]);
  });

  test('a draft keeps its annotations', async () => {
    const owner = await createOwner(server, { plan: 'premium' });
    await createDraft(owner, { items: [buildAnnotatedItem(owner, [SCUFF])] });

    const [draft] = await listDrafts(owner);

    expect(getFirstPhotoAnnotations(draft)).toEqual([SCUFF]);
  });

  test('adds no event other than created', async () => {
    const owner = await createOwner(server, { plan: 'premium' });
    const draft = await createDraft(owner, { items: [buildAnnotatedItem(owner, [SCUFF])] });

    expect(getEventTypes(await finishDraft(owner, draft))).toEqual(['created']);
  });
});

describe('in an edit', () => {
  test('keeps the annotations that the input does not mention', async () => {
    const { owner, receipt } = await createAnnotatedReceipt([SCUFF]);

    const editedReceipt = await editReceipt(owner, receipt, { notes: 'Suede' });

    expect(getFirstPhotoAnnotations(editedReceipt)).toEqual([SCUFF]);
  });

  test('records a removal as an event', async () => {
    const { owner, item, receipt, photoKey } = await createAnnotatedReceipt([SCUFF]);
    const items = [{ ...item, photoAnnotations: { [photoKey.photoId]: [] } }];

    const { events } = await editReceipt(owner, receipt, { items });

    expect(events[0].change).toMatchObject({ type: 'photosAnnotated', removedCount: 1 });
  });

  test('is stale if it started before a photo was annotated', async () => {
    const { owner, receipt, photoKey } = await createAnnotatedReceipt([]);
    await annotatePhoto(owner, photoKey);

    await expect(editReceipt(owner, receipt)).rejects.toMatchObject({ code: 'versionConflict' });
  });
});

describe('on a saved receipt', () => {
  test('any member adds an annotation', async () => {
    const { owner, photoKey } = await createAnnotatedReceipt([SCUFF]);
    const change = { baseAnnotations: [SCUFF], annotations: [SCUFF, STAIN] };

    const receipt = await annotatePhoto(await createEmployee(owner), photoKey, change);

    expect(getFirstPhotoAnnotations(receipt)).toEqual([SCUFF, STAIN]);
  });

  test.each([
    ['changing', [{ ...SCUFF, kind: 'tear' }]],
    ['removing', []],
  ])('%s an annotation needs editReceipts', async (_change, annotations) => {
    const { owner, photoKey } = await createAnnotatedReceipt([SCUFF]);
    const employee = await createEmployee(owner);

    const request = annotatePhoto(employee, photoKey, { baseAnnotations: [SCUFF], annotations });

    await expect(request).rejects.toMatchObject({ code: 'permissionRequired' });
  });

  test('records the counts of a change in its event', async () => {
    const { owner, photoKey } = await createAnnotatedReceipt([SCUFF, STAIN]);

    const { events } = await annotatePhoto(owner, photoKey, {
      baseAnnotations: [SCUFF, STAIN],
      annotations: [{ ...SCUFF, kind: 'tear' }, buildAnnotation(), buildAnnotation()],
    });

    expect(events[0].change).toEqual({
      type: 'photosAnnotated',
      addedCount: 2,
      changedCount: 1,
      removedCount: 1,
    });
  });

  test('leaves the photo file unchanged', async () => {
    const { owner, photoKey } = await createAnnotatedReceipt([]);
    await uploadPhoto(owner, photoKey);
    const originalContent = await owner.callEndpoint(getPhotoEndpoint, photoKey);

    await annotatePhoto(owner, photoKey);

    expect(await owner.callEndpoint(getPhotoEndpoint, photoKey)).toEqual(originalContent);
  });

  test('a late retry does not restore an annotation that was removed since', async () => {
    const { owner, photoKey } = await createAnnotatedReceipt([]);
    const addition = { eventId: randomUUID(), annotations: [SCUFF] };
    await annotatePhoto(owner, photoKey, addition);
    await annotatePhoto(owner, photoKey, { baseAnnotations: [SCUFF], annotations: [] });

    const receipt = await annotatePhoto(owner, photoKey, addition);

    expect(getFirstPhotoAnnotations(receipt)).toEqual([]);
  });

  test('rejects one of two concurrent writes with the same base', async () => {
    const { owner, photoKey } = await createAnnotatedReceipt([]);

    const results = await Promise.allSettled([
      annotatePhoto(owner, photoKey, { annotations: [SCUFF] }),
      annotatePhoto(owner, photoKey, { annotations: [STAIN] }),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'versionConflict' } },
    ]);
  });

  test("rejects another receipt's photo", async () => {
    const { owner, photoKey } = await createAnnotatedReceipt([]);
    const { photoId } = await declarePhoto(owner);

    const request = annotatePhoto(owner, { ...photoKey, photoId });

    await expect(request).rejects.toMatchObject({ code: 'notFound' });
  });

  test('accepts 9 annotations', async () => {
    const { owner, photoKey } = await createAnnotatedReceipt([]);
    const annotations = Array.from({ length: 9 }, () => buildAnnotation());

    const receipt = await annotatePhoto(owner, photoKey, { annotations });

    expect(getFirstPhotoAnnotations(receipt)).toHaveLength(9);
  });

  test.each([
    ['10 annotations', Array.from({ length: 10 }, () => buildAnnotation())],
    ['a position outside the photo', [buildAnnotation({ x: 1.001 })]],
    ['an unknown kind', [buildAnnotation({ kind: 'hole' })]],
    ['a repeated id', [SCUFF, SCUFF]],
  ])('rejects %s', async (_input, annotations) => {
    const { owner, photoKey } = await createAnnotatedReceipt([]);

    const request = annotatePhoto(owner, photoKey, { annotations });

    await expect(request).rejects.toMatchObject({ code: 'invalidInput' });
  });
});
