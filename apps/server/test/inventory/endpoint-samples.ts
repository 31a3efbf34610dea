import { readdirSync } from 'node:fs';

// The benchmark loads this file in plain Node, which has no `import.meta.glob`.
const SAMPLE_DIRECTORY_URL = new URL('samples/', import.meta.url);
const sampleModules = await Promise.all(
  readdirSync(SAMPLE_DIRECTORY_URL).map(
    (fileName) => import(new URL(fileName, SAMPLE_DIRECTORY_URL).href),
  ),
);

/**
 * One sample for each endpoint, from the files in `samples/`:
 *
 * - `endpoint`: the contract object.
 * - `role`, `permission`, `plan`: the expected access rule, stated apart from the contract's.
 * - `createInput(owner)`: arranges what the request needs and returns input that succeeds for the
 *   owner of a new Premium business. Omit it when the input is empty.
 * - `createCaller(owner)`: returns the client that sends the request, if that is not the owner.
 */
export const ENDPOINT_SAMPLES = sampleModules
  .flatMap((sampleModule) => sampleModule.default)
  .map((sample) => ({
    title: getEndpointTitle(sample.endpoint),
    createInput: () => ({}),
    createCaller: (owner) => owner,
    ...sample,
  }));

export function getEndpointTitle(endpoint) {
  return `${endpoint.method} ${endpoint.path}`;
}

/** Rows for `test.each`: the title, then the sample. */
export function listSampleCases(predicate = () => true) {
  return ENDPOINT_SAMPLES.filter(predicate).map((sample) => [sample.title, sample]);
}
