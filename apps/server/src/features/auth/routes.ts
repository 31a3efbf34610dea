import {
  createSessionEndpoint,
  createSignInCodeEndpoint,
  deleteOtherSessionsEndpoint,
  deleteSessionEndpoint,
} from '@shoe-repair/contract/auth';
import { createPublicRoute, createUserRoute } from '../../http/route.ts';
import { createSession } from './create-session.ts';
import { createSignInCode } from './create-sign-in-code.ts';
import { deleteOtherSessions, deleteSession } from './delete-session.ts';

export const authRoutes = [
  createPublicRoute(createSignInCodeEndpoint, createSignInCode),
  createPublicRoute(createSessionEndpoint, createSession),
  createUserRoute(deleteSessionEndpoint, deleteSession),
  createUserRoute(deleteOtherSessionsEndpoint, deleteOtherSessions),
];
