import { ApiError } from '@shoe-repair/contract/api-error';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { computeHmac } from '../compute-hmac.ts';

export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_DAY = 86_400;

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one request by `subject` against each limit. Throws `rateLimited` past any of them. */
  countRequest: (limits: readonly RateLimit[], subject: string) => Promise<void>;
  /** Reverts `countRequest` for a request that failed on the server's side and had no effect. */
  uncountRequest: (limits: readonly RateLimit[], subject: string) => Promise<void>;
}

export function createRateLimiter(pool: pg.Pool, secret: string): RateLimiter {
  // The HMAC keeps emails and client addresses out of the table.
  const getKey = (subject: string) => computeHmac(secret, subject);

  return {
    async countRequest(limits, subject) {
      for (const limit of limits) {
        await consumePoint(pool, limit, getKey(subject));
      }
    },
    async uncountRequest(limits, subject) {
      for (const limit of limits) {
        await createLimiter(pool, limit).reward(getKey(subject));
      }
    },
  };
}

function createLimiter(pool: pg.Pool, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxRequestCount,
    duration: limit.windowSeconds,
  });
}

async function consumePoint(pool: pg.Pool, limit: RateLimit, key: string): Promise<void> {
  try {
    await createLimiter(pool, limit).consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) {
      throw error;
    }
    throw new ApiError(
      'rateLimited',
      `${limit.name} allows ${limit.maxRequestCount} requests in ${limit.windowSeconds} seconds`,
      { details: { retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000) } },
    );
  }
}
