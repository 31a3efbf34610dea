import { fontRoute } from './html/font-route.ts';

export const PAGE_ROUTES = [fontRoute];
