import { hasJsonBody } from '@shoe-repair/contract/endpoint';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { listSampleCases } from '../inventory/endpoint-samples.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner } from '../support/users.ts';
import {
  bodyArbitrary,
  cursorArbitrary,
  FUZZ_OPTIONS,
  jsonValueArbitrary,
  urlTextArbitrary,
} from './support/generated-values.ts';
import { getOutcome } from './support/get-outcome.ts';

const RUNS_PER_FIELD = 8;
const FAILURE_OUTCOMES = ['internalError', 'invalidResponse', 'networkUnavailable'];

const server = await setUpTestServer();

async function arrangeRequest({ createInput, createCaller }) {
  const owner = await createOwner(server, { plan: 'premium' });
  return { input: await createInput(owner), caller: await createCaller(owner) };
}

/** Sends the sample's valid input with one generated change at a time. */
async function assertNoFailure(sample, createChangeArbitrary, countRuns) {
  let request = await arrangeRequest(sample);
  const numRuns = countRuns(request.input);
  const property = fc.property(createChangeArbitrary(request.input), async ({ keys, value }) => {
    const input = replaceValue(request.input, keys, value);
    const outcome = await getOutcome(request.caller.callEndpoint(sample.endpoint, input));

    expect(outcome).not.toBeOneOf(FAILURE_OUTCOMES);
    // After a write, the same ids would stop every later request at the idempotency check.
    if (outcome === 'success' && sample.endpoint.method !== 'GET') {
      request = await arrangeRequest(sample);
    }
  });
  await fc.assert(property, { ...FUZZ_OPTIONS, numRuns });
}

/** Returns the key sequence of each field of the schema, and of each value nested in `input`. */
function listFields(endpoint, input) {
  const listKeySequences = (key, value) => [
    [key],
    ...Object.entries(value instanceof Object ? value : {})
      .flatMap(([childKey, child]) => listKeySequences(childKey, child))
      .map((keys) => [key, ...keys]),
  ];
  return Object.keys(endpoint.input.shape)
    .filter((key) => key !== 'content')
    .flatMap((key) => listKeySequences(key, input[key]));
}

function replaceValue(container, [key, ...childKeys], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = childKeys.length === 0 ? value : replaceValue(container[key], childKeys, value);
  return copy;
}

function getValueArbitrary(endpoint, fieldName) {
  const isBodyField = hasJsonBody(endpoint) && !endpoint.path.includes(`:${fieldName}`);
  return isBodyField ? jsonValueArbitrary : urlTextArbitrary;
}

test.each(listSampleCases(({ endpoint }) => listFields(endpoint, {}).length > 0))(
  '%s does not fail on a generated field value',
  async (_title, sample) => {
    const { endpoint } = sample;
    const createChangeArbitrary = (input) =>
      fc
        .constantFrom(...listFields(endpoint, input))
        .chain((keys) => getValueArbitrary(endpoint, keys[0]).map((value) => ({ keys, value })));

    await assertNoFailure(
      sample,
      createChangeArbitrary,
      (input) => RUNS_PER_FIELD * listFields(endpoint, input).length,
    );
  },
);

test.each(listSampleCases(({ endpoint }) => endpoint.input.shape.cursor))(
  '%s does not fail on a generated cursor',
  async (_title, sample) => {
    const changeArbitrary = cursorArbitrary.map((value) => ({ keys: ['cursor'], value }));

    await assertNoFailure(
      sample,
      () => changeArbitrary,
      () => 40,
    );
  },
);

test.each(listSampleCases(({ endpoint }) => endpoint.upload))(
  '%s does not fail on a corrupted file',
  async (_title, sample) => {
    const createChangeArbitrary = ({ content }) =>
      fc.tuple(fc.nat(content.length), fc.uint8Array()).map(([prefixLength, suffix]) => ({
        keys: ['content'],
        value: Buffer.concat([content.subarray(0, prefixLength), suffix]),
      }));

    await assertNoFailure(sample, createChangeArbitrary, () => 20);
  },
);

test.each(listSampleCases(({ endpoint }) => hasJsonBody(endpoint) || endpoint.upload))(
  '%s does not fail on a generated body',
  async (_title, sample) => {
    const { caller, input } = await arrangeRequest(sample);
    const { url, method, headers } = caller.buildRequest(sample.endpoint, input);

    const property = fc.property(bodyArbitrary, async ({ body, contentType }) => {
      const init = { method, body, headers: { ...headers, 'Content-Type': contentType } };

      expect((await fetch(url, init)).status).toBeLessThan(500);
    });

    await fc.assert(property, { ...FUZZ_OPTIONS, numRuns: 15 });
  },
);
