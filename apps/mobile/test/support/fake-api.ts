import { URLPattern } from 'node:url';
import {
  ApiError,
  HTTP_STATUS_BY_ERROR_CODE,
  type ApiErrorCode,
} from '@shoe-repair/contract/api-error';
import { hasJsonBody, type Endpoint } from '@shoe-repair/contract/endpoint';

/** A `fetch` whose responses a test declares per endpoint. An undeclared request stays pending. */
export function createFakeApi() {
  const handlers = new Map();
  const requests = [];

  /** `output` is the endpoint's output, or a function of the parsed input that returns it. */
  function respond(endpoint: Endpoint, output) {
    if (typeof output === 'function') {
      handlers.set(endpoint, output);
      return;
    }
    const validOutput = endpoint.output.parse(output);
    handlers.set(endpoint, () => validOutput);
  }

  function reject(endpoint: Endpoint, code: ApiErrorCode, details = {}) {
    respond(endpoint, () => {
      throw new ApiError(code, `${endpoint.path} rejected with ${code}`, { details });
    });
  }

  /** Keeps the endpoint's requests pending until the returned function receives their output. */
  function defer(endpoint: Endpoint) {
    let resolveOutput;
    const output = new Promise((resolve) => (resolveOutput = resolve));
    respond(endpoint, () => output);
    return resolveOutput;
  }

  /** Returns each request's input as the server would parse it, oldest first. */
  function getRequests(endpoint: Endpoint) {
    return requests
      .filter((request) => matchRoute(endpoint, request))
      .map((request) => parseInput(endpoint, request));
  }

  function fetch(url: string, init: RequestInit) {
    const request = { ...init, url: new URL(url) };
    requests.push(request);
    const endpoint = [...handlers.keys()].find((candidate) => matchRoute(candidate, request));
    return endpoint ? runHandler(handlers.get(endpoint), endpoint, request) : new Promise(() => {});
  }

  const hasResponse = (endpoint: Endpoint) => handlers.has(endpoint);

  return { respond, reject, defer, getRequests, hasResponse, fetch };
}

function matchRoute(endpoint: Endpoint, request) {
  const pattern = new URLPattern({ pathname: endpoint.path });
  return request.method === endpoint.method ? pattern.exec(request.url.href) : null;
}

function parseInput(endpoint: Endpoint, request) {
  return endpoint.input.parse({
    ...Object.fromEntries(request.url.searchParams),
    ...(hasJsonBody(endpoint) ? JSON.parse(request.body) : { content: request.body }),
    ...matchRoute(endpoint, request).pathname.groups,
  });
}

async function runHandler(handler, endpoint: Endpoint, request) {
  try {
    return createResponse(200, await handler(parseInput(endpoint, request)));
  } catch (error) {
    if (!(error instanceof ApiError)) {
      // The API client would otherwise report an invalid input or handler as a network failure.
      console.error(`${endpoint.method} ${endpoint.path} failed in the fake API`, error);
      throw error;
    }
    const { code, message, details } = error;
    return createResponse(HTTP_STATUS_BY_ERROR_CODE[code], { code, message, details });
  }
}

function createResponse(status: number, body) {
  return {
    status,
    ok: status === 200,
    text: async () => JSON.stringify(body),
    arrayBuffer: async () => body.buffer,
  };
}
