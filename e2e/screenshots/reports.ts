import { getReportEndpoint } from '@shoe-repair/contract/reports';
import {
  buildPaymentInput,
  cancelReceipt,
  createReceipt,
} from '../../apps/server/test/support/receipts.ts';
import { createEmployee, createOwner } from '../../apps/server/test/support/users.ts';
import { createDemoOwner } from '../support/create-demo-owner.ts';
import type { Scenario } from '../support/scenario.ts';

const MONTHLY_AMOUNTS = [
  533_000, 492_000, 625_250, 676_500, 594_500, 451_000, 399_750, 358_750, 738_000, 902_000, 963_500,
  717_500,
];

function createRowsScenario(name: string, totalName: RegExp): Scenario {
  return {
    name,
    async run({ page, server, openApp }) {
      await openApp(await createDemoOwner(server, { historyDayCount: 3 }), '/reports');
      await page.getByRole('button', { name: totalName }).click();
      await page.getByRole('button', { name: 'Back' }).waitFor();
      await page.getByRole('button', { name: '€' }).first().waitFor();
    },
  };
}

export const scenarios: Scenario[] = [
  {
    name: 'reports',
    isMainScreen: true,
    async run({ page, server, openApp, translate }) {
      await openApp(await createDemoOwner(server, { historyDayCount: 10 }), '/reports');
      await page.getByText(translate('Most used services')).waitFor();
    },
  },
  {
    name: 'reports-today',
    isMainScreen: true,
    async run({ page, server, openApp, translate }) {
      const owner = await createDemoOwner(server, { historyDayCount: 4 });
      const receipt = await createReceipt(owner, { paidAmount: 2_000 });
      await cancelReceipt(owner, receipt, { refund: buildPaymentInput(2_000) });
      await openApp(owner, '/reports');
      await page.getByRole('radio', { name: translate('Today') }).click();
      await page.getByText(translate('By team member, after refunds')).waitFor();
    },
  },
  {
    name: 'reports-year',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server, { plan: 'premium' });
      const lastYear = new Date().getUTCFullYear() - 1;
      for (const [monthIndex, amount] of MONTHLY_AMOUNTS.entries()) {
        server.clock.setTime(Date.UTC(lastYear, monthIndex, 15));
        await createReceipt(owner, { total: amount, paidAmount: amount });
      }
      server.clock.reset();
      await openApp(owner, '/reports');
      await page.getByRole('button', { name: 'Other dates' }).click();
      await page.getByRole('radio', { name: 'Last year' }).click();
      await page.getByRole('radio', { name: 'October' }).click();
      await page.getByRole('button', { name: 'Later' }).waitFor();
    },
  },
  {
    name: 'reports-presets',
    async run({ page, server, openApp }) {
      await openApp(await createOwner(server, { plan: 'premium' }), '/reports');
      await page.getByRole('button', { name: 'Other dates' }).click();
      await page.getByRole('radio', { name: 'Choose dates' }).waitFor();
    },
  },
  {
    name: 'reports-range-picker',
    async run({ page, server, openApp }) {
      await openApp(await createOwner(server, { plan: 'premium' }), '/reports');
      await page.getByRole('button', { name: 'Other dates' }).click();
      await page.getByRole('radio', { name: 'Choose dates' }).click();
      await page.getByRole('button', { name: 'Use these dates' }).waitFor();
    },
  },
  {
    name: 'reports-empty',
    async run({ page, server, openApp }) {
      await openApp(await createOwner(server, { plan: 'premium' }), '/reports');
      await page.getByText('No payments in this period').waitFor();
    },
  },
  {
    name: 'reports-loading',
    async run({ page, server, openApp, network }) {
      await network.suspend(getReportEndpoint);
      await openApp(await createOwner(server, { plan: 'premium' }), '/reports');
      await page.getByRole('radio', { name: 'Today' }).waitFor();
    },
  },
  {
    name: 'reports-error',
    async run({ page, server, openApp, network }) {
      await network.abort(getReportEndpoint);
      await openApp(await createOwner(server, { plan: 'premium' }), '/reports');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'reports-offline',
    async run({ page, server, openApp, network }) {
      await openApp(await createOwner(server, { plan: 'premium' }), '/reports');
      await page.getByText('Owed to you now').waitFor();
      await network.setOnline(false);
      await page.getByRole('radio', { name: 'Today' }).click();
      await page.getByText('No connection').waitFor();
    },
  },
  {
    name: 'reports-locked',
    async run({ page, server, openApp }) {
      await openApp(await createOwner(server), '/reports');
      await page.getByRole('button', { name: 'See Premium' }).waitFor();
    },
  },
  {
    name: 'reports-no-permission',
    async run({ page, server, openApp }) {
      const owner = await createOwner(server, { plan: 'premium' });
      await openApp(await createEmployee(owner), '/reports');
      await page.getByText('You cannot see reports').waitFor();
    },
  },
  createRowsScenario('report-payments', /^Collected/),
  createRowsScenario('report-receipts', /^Job value/),
  createRowsScenario('report-receivables', /^All receivables/),
  createRowsScenario('report-customers', /^New customers/),
  {
    name: 'report-rows-empty',
    async run({ page, server, openApp }) {
      await openApp(await createOwner(server, { plan: 'premium' }), '/reports');
      await page.getByRole('button', { name: /^Refunds/ }).click();
      await page.getByText('No refunds in this period').waitFor();
    },
  },
];
