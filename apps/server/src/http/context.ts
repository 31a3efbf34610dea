import type { Account, Membership, User } from '@shoe-repair/contract/account';
import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { createDatabase, type Database, type DatabaseTransaction } from '../database/database.ts';
import type { ServerDependencies } from '../dependencies.ts';
import { normalizeClientAddress } from './normalize-client-address.ts';
import { createRateLimiter, type RateLimiter } from './rate-limiter.ts';

export interface ServerContext extends Omit<ServerDependencies, 'pool'> {
  /** Bypasses row-level security. Operations on a business's data get a transaction instead. */
  database: Database;
  rateLimiter: RateLimiter;
  logger: FastifyBaseLogger;
}

export interface PublicContext extends ServerContext {
  currentTime: Date;
  clientAddress: string;
}

export interface Session extends Account {
  tokenHash: string;
}

export interface UserContext extends PublicContext, Session {}

export interface MemberContext extends Membership {
  transaction: DatabaseTransaction;
  currentTime: Date;
}

/** For operations that wait on files, mail, a provider or rendering, outside any transaction. */
export interface MemberIoContext extends Omit<PublicContext, 'database'>, Membership {
  user: User;
  runTenantTransaction: <Result>(
    callback: (context: MemberContext) => Promise<Result>,
  ) => Promise<Result>;
}

export function createServerContext(
  { pool, ...dependencies }: ServerDependencies,
  logger: FastifyBaseLogger,
): ServerContext {
  const rateLimiter = createRateLimiter(pool, dependencies.authSecret);
  return { ...dependencies, database: createDatabase(pool), rateLimiter, logger };
}

export function createPublicContext(
  context: ServerContext,
  request: FastifyRequest,
): PublicContext {
  return {
    ...context,
    currentTime: context.getCurrentTime(),
    clientAddress: normalizeClientAddress(request.ip),
    logger: request.log,
  };
}
