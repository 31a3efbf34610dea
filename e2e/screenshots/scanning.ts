import { createOwner } from '../../apps/server/test/support/users.ts';
import type { Scenario } from '../support/scenario.ts';

export const scenarios: Scenario[] = [
  {
    name: 'scan',
    async run({ page, server, openApp }) {
      await openApp(await createOwner(server), '/scan');
      await page.getByText('Point the camera').waitFor();
    },
  },
  {
    name: 'scan-other-business',
    async run({ page, server, openApp }) {
      await openApp(await createOwner(server), '/scan');
      await page.getByLabel('Text of the QR code').fill(`${server.url}/r/AbCdEfGhIjKlMnOpQrStUA`);
      await page.getByText('belongs to another shop').waitFor();
    },
  },
  {
    name: 'scan-permission-denied',
    async run({ page, server, openApp }) {
      await page.addInitScript(() => localStorage.setItem('preview.cameraPermission', 'denied'));
      await openApp(await createOwner(server), '/scan');
      await page.getByText('Allow camera access').waitFor();
    },
  },
];
