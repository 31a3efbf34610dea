import { accountDeletionRoutes } from './features/account-deletion/routes.ts';
import { accountRoutes } from './features/account/routes.ts';
import { authRoutes } from './features/auth/routes.ts';
import { billingRoutes } from './features/billing/routes.ts';
import { businessRoutes } from './features/businesses/routes.ts';
import { catalogRoutes } from './features/catalog/routes.ts';
import { customerErasureRoutes } from './features/customer-erasure/routes.ts';
import { customerImportRoutes } from './features/customer-import/routes.ts';
import { customerRoutes } from './features/customers/routes.ts';
import { draftRoutes } from './features/drafts/routes.ts';
import { exportRoutes } from './features/exports/routes.ts';
import { healthRoutes } from './features/health/routes.ts';
import { paymentRoutes } from './features/payments/routes.ts';
import { photoRoutes } from './features/photos/routes.ts';
import { receiptImageRoutes } from './features/receipt-images/routes.ts';
import { receiptRoutes } from './features/receipts/routes.ts';
import { reportRoutes } from './features/reports/routes.ts';
import { sharingRoutes } from './features/sharing/routes.ts';
import { statusLinkRoutes } from './features/status-links/routes.ts';
import { teamRoutes } from './features/team/routes.ts';

export const ROUTES = [
  ...accountDeletionRoutes,
  ...accountRoutes,
  ...authRoutes,
  ...billingRoutes,
  ...businessRoutes,
  ...catalogRoutes,
  ...customerErasureRoutes,
  ...customerImportRoutes,
  ...customerRoutes,
  ...draftRoutes,
  ...exportRoutes,
  ...healthRoutes,
  ...paymentRoutes,
  ...photoRoutes,
  ...receiptImageRoutes,
  ...receiptRoutes,
  ...reportRoutes,
  ...sharingRoutes,
  ...statusLinkRoutes,
  ...teamRoutes,
];
