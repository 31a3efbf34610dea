import { expect, type Page, type Request } from '@playwright/test';
import { getPhotoEndpoint } from '@shoe-repair/contract/photos';

const PHOTO_URL_PATTERN = new URLPattern({ pathname: getPhotoEndpoint.path });

/** A photo is fetched with the session token, so it has no `img` element until it has arrived. */
export function trackPhotoRequests(page: Page) {
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => {
    if (request.method() === getPhotoEndpoint.method && PHOTO_URL_PATTERN.test(request.url())) {
      pendingRequests.add(request);
    }
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  // A reload drops the previous document's requests without an event for each.
  page.on('domcontentloaded', () => pendingRequests.clear());
  return { waitForPhotos: () => expect.poll(() => pendingRequests.size).toBe(0) };
}
