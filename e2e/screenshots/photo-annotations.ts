import { annotatePhotoEndpoint } from '@shoe-repair/contract/photos';
import { createOwner } from '../../apps/server/test/support/users.ts';
import {
  createAnnotatedReceipt,
  openAnnotatedPhoto,
  openAnnotationEditor,
  tapPhoto,
} from '../support/photo-annotations.ts';
import { pickPhotos } from '../support/pick-photos.ts';
import { pressButton } from '../support/receipt-form.ts';
import type { Scenario, ScenarioContext } from '../support/scenario.ts';

async function addFourthAnnotation(context: ScenarioContext) {
  await openAnnotatedPhoto(context);
  await openAnnotationEditor(context);
  await tapPhoto(context.page, { x: 0.56, y: 0.6 });
  await context.page.getByTestId('annotation-pin').nth(3).waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: 'annotation-viewer',
    isMainScreen: true,
    async run(context) {
      await openAnnotatedPhoto(context);
    },
  },
  { name: 'annotation-editor', isMainScreen: true, run: addFourthAnnotation },
  {
    name: 'annotation-editor-empty',
    async run(context) {
      await context.openApp(await createOwner(context.server), '/receipts/new');
      await pickPhotos(context.page, 1);
      await pressButton(context.page, 'Photo 1 of 1');
      await openAnnotationEditor(context, 'Mark damage');
    },
  },
  {
    name: 'annotation-editor-offline',
    async run(context) {
      await addFourthAnnotation(context);
      await context.network.setOnline(false);
      await context.page.getByText('Marks can be saved when').waitFor();
    },
  },
  {
    name: 'annotation-editor-conflict',
    async run(context) {
      await context.network.reject(annotatePhotoEndpoint, 'versionConflict');
      await addFourthAnnotation(context);
      await pressButton(context.page, 'Save marks');
      await context.page.getByText('The saved marks changed').waitFor();
    },
  },
  {
    name: 'annotation-editor-discard',
    async run(context) {
      await addFourthAnnotation(context);
      await context.page.getByRole('dialog').getByRole('button', { name: 'Back' }).click();
      await context.page.getByText('Discard your changes?').waitFor();
    },
  },
  {
    name: 'annotation-count',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      const receipt = await createAnnotatedReceipt(owner);
      await openApp(owner, `/receipts/${receipt.id}`);
      await page.getByRole('button', { name: '3 damage marks' }).locator('img').waitFor();
    },
  },
];
