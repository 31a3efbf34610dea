import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { defineScenarioTests } from './support/define-scenario-tests.ts';

const FAILING_IMPACTS = ['serious', 'critical'];

await defineScenarioTests(async (page) => {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();

  const findings = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
  expect(findings).toEqual([]);
});
