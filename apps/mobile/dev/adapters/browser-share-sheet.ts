import type { ShareSheet } from '../../src/adapters/share-sheet';
import { createDownloadLink } from './browser-downloads';

const DIALOG_HTML = `
  <form method="dialog" style="display: grid; gap: 12px; font: 14px/20px sans-serif">
    <strong>On a phone, the system share sheet opens with this content.</strong>
    <div id="shared-content" style="display: grid; gap: 8px; white-space: pre-wrap; overflow-wrap: anywhere"></div>
    <button value="chosen" style="height: 44px">Choose an app</button>
    <button value="dismissed" style="height: 44px">Dismiss</button>
  </form>`;

export const browserShareSheet: ShareSheet = {
  openShareSheet({ message = '', imageUris = [], workbookUri }) {
    const dialog = document.createElement('dialog');
    dialog.ariaLabel = 'System share sheet';
    dialog.innerHTML = DIALOG_HTML;
    dialog
      .querySelector('#shared-content')
      ?.append(
        ...imageUris.map(createThumbnail),
        workbookUri ? createDownloadLink(workbookUri) : message,
      );
    document.body.append(dialog);
    dialog.showModal();

    return new Promise((resolve) => {
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve(dialog.returnValue === 'chosen' ? 'chosen' : 'dismissed');
      });
    });
  },
};

function createThumbnail(imageUri: string): HTMLImageElement {
  return Object.assign(new Image(140), { src: imageUri, alt: 'Shared file' });
}
