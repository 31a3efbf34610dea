import { randomUUID } from 'node:crypto';
import { getAccountEndpoint, updateAccountEndpoint } from '@shoe-repair/contract/account';
import {
  createSessionEndpoint,
  createSignInCodeEndpoint,
  deleteOtherSessionsEndpoint,
  deleteSessionEndpoint,
} from '@shoe-repair/contract/auth';
import { createBusinessEndpoint, listRegionsEndpoint } from '@shoe-repair/contract/businesses';
import { getHealthEndpoint } from '@shoe-repair/contract/health';
import { BUSINESS_INPUT, generateEmail, signIn } from '../../support/users.ts';

export default [
  { endpoint: getHealthEndpoint, role: 'public' },
  {
    endpoint: createSignInCodeEndpoint,
    role: 'public',
    createInput: () => ({ email: generateEmail(), language: 'en' }),
  },
  {
    endpoint: createSessionEndpoint,
    role: 'public',
    async createInput({ callEndpoint, server, email }) {
      await callEndpoint(createSignInCodeEndpoint, { email });
      return { email, code: server.mailer.getLatestCode(email), requestId: randomUUID() };
    },
  },
  { endpoint: deleteSessionEndpoint, role: 'user' },
  { endpoint: deleteOtherSessionsEndpoint, role: 'user' },
  { endpoint: getAccountEndpoint, role: 'user' },
  {
    endpoint: updateAccountEndpoint,
    role: 'user',
    createInput: () => ({ language: 'tr', name: 'Ece' }),
  },
  { endpoint: listRegionsEndpoint, role: 'user', createInput: () => ({ language: 'en' }) },
  {
    endpoint: createBusinessEndpoint,
    role: 'user',
    createInput: () => BUSINESS_INPUT,
    createCaller: (owner) => signIn(owner.server),
  },
];
