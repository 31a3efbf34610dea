import type pg from 'pg';
import type { BillingProvider } from './adapters/billing-provider.ts';
import type { Mailer } from './adapters/mailer.ts';
import type { PhotoStorage } from './adapters/photo-storage.ts';

/** Everything outside the process. Only entry points and tests choose the implementations. */
export interface ServerDependencies {
  pool: pg.Pool;
  mailer: Mailer;
  photoStorage: PhotoStorage;
  /** `null` makes purchases unavailable. */
  billingProvider: BillingProvider | null;
  getCurrentTime: () => Date;
  logStream: { write: (line: string) => void };
  authSecret: string;
  /** The origin that customers and browsers reach, without a trailing slash. */
  publicUrl: string;
  /** Addresses or CIDR ranges of the proxies whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
}
