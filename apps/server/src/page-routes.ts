import { accountPageRoutes } from './features/account-page/page-routes.ts';
import { returnPageRoute } from './features/billing/return-page.ts';
import { fontRoute } from './html/font-route.ts';

export const PAGE_ROUTES = [...accountPageRoutes, returnPageRoute, fontRoute];
