import { ApiError } from '@shoe-repair/contract/api-error';
import {
  isStatusLinkExpired,
  STATUS_PAGE_PATH,
  STATUS_TOKEN_PATTERN,
} from '@shoe-repair/domain/status-link';
import { sendPage } from '../../html/send-page.ts';
import type { PageRoute } from '../../http/page-route.ts';
import { SECONDS_PER_MINUTE } from '../../http/rate-limiter.ts';
import { buildExpiredPage, buildStatusPage } from './build-status-page.ts';
import { findPublicReceipt } from './find-public-receipt.ts';

const LIMITS_PER_ADDRESS = [
  { name: 'statusPagesPerAddress', maxRequestCount: 60, windowSeconds: SECONDS_PER_MINUTE },
];

export const statusPageRoute: PageRoute = {
  method: 'GET',
  path: STATUS_PAGE_PATH,
  async handleRequest({ database, rateLimiter, clientAddress, currentTime }, request, reply) {
    await rateLimiter.countRequest(LIMITS_PER_ADDRESS, clientAddress);
    const { token = '' } = request.params;
    const receipt = STATUS_TOKEN_PATTERN.test(token) && (await findPublicReceipt(database, token));
    if (!receipt) {
      throw new ApiError('notFound', 'no receipt has this token');
    }
    const { language } = receipt.business;
    if (isStatusLinkExpired(receipt.handedOverAt ?? receipt.cancelledAt, currentTime)) {
      return sendPage(reply.status(410), 'message-page', language, buildExpiredPage(language));
    }
    return sendPage(reply, 'status-page', language, buildStatusPage(receipt));
  },
};
