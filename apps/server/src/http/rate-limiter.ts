import { createHmac } from 'node:crypto';
import { ApiError } from '@shoe-repair/contract/api-error';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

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
}

export function createRateLimiter(pool: pg.Pool, secret: string): RateLimiter {
  return {
    async countRequest(limits, subject) {
      // The HMAC keeps emails and client addresses out of the table.
      const key = createHmac('sha256', secret).update(subject).digest('base64url');
      for (const limit of limits) {
        await consumePoint(pool, limit, key);
      }
    },
  };
}

async function consumePoint(pool: pg.Pool, limit: RateLimit, key: string): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxRequestCount,
    duration: limit.windowSeconds,
  });
  try {
    await limiter.consume(key);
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
