import { accountPageRoutes } from './features/account-page/page-routes.ts';
import { returnPageRoute } from './features/billing/return-page.ts';
import { statusPageRoute } from './features/status-links/status-page-route.ts';
import { fontRoute } from './html/font-route.ts';

export const PAGE_ROUTES = [...accountPageRoutes, returnPageRoute, statusPageRoute, fontRoute];
