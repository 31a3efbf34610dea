import type { Page, Route } from '@playwright/test';
import { HTTP_STATUS_BY_ERROR_CODE, type ApiErrorCode } from '@shoe-repair/contract/api-error';
import type { Endpoint } from '@shoe-repair/contract/endpoint';

/** Produces the loading, error and offline states by intercepting the page's requests. */
export function createNetworkControls(page: Page) {
  function interceptEndpoint(endpoint: Endpoint, handleRoute: (route: Route) => unknown) {
    const pattern = new URLPattern({ pathname: endpoint.path });
    return page.route(
      (url) => pattern.test(url.href),
      (route, request) =>
        request.method() === endpoint.method ? handleRoute(route) : route.fallback(),
    );
  }

  return {
    /** The endpoint's requests never receive a response. */
    suspend: (endpoint: Endpoint) => interceptEndpoint(endpoint, () => {}),
    /** The endpoint's requests fail without reaching the server. */
    abort: (endpoint: Endpoint) => interceptEndpoint(endpoint, (route) => route.abort()),
    /** The server handles the endpoint's requests, but its responses never arrive. */
    dropResponse: (endpoint: Endpoint) =>
      interceptEndpoint(endpoint, async (route) => {
        await route.fetch();
        await route.abort();
      }),
    reject: (endpoint: Endpoint, code: ApiErrorCode, details = {}) =>
      interceptEndpoint(endpoint, (route) =>
        route.fulfill({
          status: HTTP_STATUS_BY_ERROR_CODE[code],
          json: { code, message: code, details },
        }),
      ),
    /** Removes every interception for later requests. */
    restore: () => page.unrouteAll({ behavior: 'ignoreErrors' }),
    /** Call it after `openApp`, because an offline browser cannot load the preview. */
    setOnline: (isOnline: boolean) => page.context().setOffline(!isOnline),
  };
}
