import { getExportEndpoint } from '@shoe-repair/contract/exports';

export default [
  { endpoint: getExportEndpoint, role: 'owner', createInput: () => ({ kind: 'customers' }) },
];
