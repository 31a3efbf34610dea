import { getExportEndpoint } from '@shoe-repair/contract/exports';
import { createMemberIoRoute } from '../../http/route.ts';
import { getExport } from './get-export.ts';

export const exportRoutes = [createMemberIoRoute(getExportEndpoint, getExport)];
