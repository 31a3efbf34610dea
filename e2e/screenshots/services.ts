import { listServicesEndpoint } from '@shoe-repair/contract/catalog';
import { createService, updateService } from '../../apps/server/test/support/services.ts';
import { createEmployee, createOwner } from '../../apps/server/test/support/users.ts';
import { createOwnerWithPrices } from '../support/receipt-form.ts';
import type { Scenario } from '../support/scenario.ts';

async function createOwnerWithCatalog(server) {
  const owner = await createOwnerWithPrices(server);
  await createService(owner, { name: 'Stretching', listPrice: 0 });
  await createService(owner, { name: 'Zipper repair', listPrice: 1_850 });
  await createService(owner, {
    name: 'Full Goodyear-welt resole with oak-bark leather, new cork filling and toe plates',
    listPrice: 124_000,
  });
  const waterproofing = await createService(owner, { name: 'Waterproofing', listPrice: 1_200 });
  await updateService(owner, waterproofing, { archived: true });
  return owner;
}

export const scenarios: Scenario[] = [
  {
    name: 'services',
    isMainScreen: true,
    async run({ page, server, openApp }) {
      await openApp(await createOwnerWithCatalog(server), '/services');
      await page.getByText('Zipper repair').waitFor();
    },
  },
  {
    name: 'services-read-only',
    async run({ page, server, openApp }) {
      await openApp(await createEmployee(await createOwnerWithCatalog(server)), '/services');
      await page.getByText('Zipper repair').waitFor();
    },
  },
  {
    name: 'services-archived',
    async run({ page, server, openApp }) {
      await openApp(await createOwnerWithCatalog(server), '/services');
      await page.getByRole('radio', { name: 'Archived' }).click();
      await page.getByText('Waterproofing').waitFor();
    },
  },
  {
    name: 'services-empty',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server);
      await Promise.all(
        owner.services.map((service) => updateService(owner, service, { archived: true })),
      );
      await openApp(owner, '/services');
      await page.getByText('Every service is archived').waitFor();
    },
  },
  {
    name: 'services-loading',
    async run({ page, server, openApp, network }) {
      await network.suspend(listServicesEndpoint);
      await openApp(await createOwner(server), '/services');
      await page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'services-error',
    async run({ page, server, openApp, network }) {
      await network.reject(listServicesEndpoint, 'internalError');
      await openApp(await createOwner(server), '/services');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'service-edit',
    async run({ page, server, openApp }) {
      await openApp(await createOwnerWithCatalog(server), '/services');
      await page.getByRole('button', { name: 'Half-sole' }).click();
      await page.getByLabel('List price').waitFor();
    },
  },
  {
    name: 'service-duplicate-name',
    async run({ page, server, openApp }) {
      await openApp(await createOwnerWithCatalog(server), '/services');
      await page.getByRole('button', { name: 'Add service' }).click();
      await page.getByLabel('Service name').fill('waterproofing');
      await page.getByRole('button', { name: 'Save' }).click();
      await page.getByText('An archived service has this name.').waitFor();
    },
  },
  {
    name: 'service-discard',
    async run({ page, server, openApp }) {
      await openApp(await createOwner(server), '/services');
      await page.getByRole('button', { name: 'Add service' }).click();
      await page.getByLabel('Service name').fill('Stretching');
      await page.getByRole('button', { name: 'Close' }).click({ position: { x: 10, y: 10 } });
      await page.getByText('Discard your changes?').waitFor();
    },
  },
  {
    name: 'service-new-offline',
    async run({ page, server, openApp, network }) {
      await openApp(await createOwner(server), '/services');
      await page.getByText('Half-sole').waitFor();
      await page.getByRole('button', { name: 'Add service' }).click();
      await network.setOnline(false);
      await page.getByRole('button', { name: 'Save', disabled: true }).waitFor();
    },
  },
];
