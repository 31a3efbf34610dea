import type { z } from 'zod';
import { ApiError, apiErrorBodySchema } from './api-error.ts';
import { hasJsonBody, type Endpoint, type EndpointInput, type EndpointOutput } from './endpoint.ts';

const JSON_TIMEOUT_MILLISECONDS = 20_000;
const FILE_TIMEOUT_MILLISECONDS = 120_000;

export interface ApiRequest {
  url: string;
  method: Endpoint['method'];
  headers: Record<string, string>;
  body?: string;
}

export interface ApiClient {
  /** Resolves with the validated output. Rejects with an `ApiError`. */
  callEndpoint: <E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
  ) => Promise<EndpointOutput<E>>;
  /** For transfers that bypass `fetch`: image views, and file uploads and downloads. */
  buildRequest: <E extends Endpoint>(
    endpoint: E,
    input: Omit<EndpointInput<E>, 'content'>,
  ) => ApiRequest;
}

interface ApiClientOptions {
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  getToken: () => string | null;
}

export function createApiClient({ baseUrl, fetch, getToken }: ApiClientOptions): ApiClient {
  function buildRequest(endpoint: Endpoint, input: object): ApiRequest {
    const { method } = endpoint;
    const { path, fields } = substitutePathParameters(endpoint, input);
    const token = getToken();
    const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
    if (hasJsonBody(endpoint)) {
      headers['Content-Type'] = 'application/json';
      const body = JSON.stringify(Object.fromEntries(fields));
      return { url: baseUrl + path, method, headers, body };
    }
    if (endpoint.upload) {
      headers['Content-Type'] = endpoint.upload.contentType;
      fields.delete('content');
    }
    return { url: baseUrl + path + buildQueryString(fields), method, headers };
  }

  async function sendRequest(endpoint: Endpoint, input: { content?: Uint8Array<ArrayBuffer> }) {
    const { url, body, ...init } = buildRequest(endpoint, input);
    const abortController = new AbortController();
    const isFileTransfer = Boolean(endpoint.upload ?? endpoint.download);
    const timeout = isFileTransfer ? FILE_TIMEOUT_MILLISECONDS : JSON_TIMEOUT_MILLISECONDS;
    const timer = setTimeout(() => abortController.abort(), timeout);
    try {
      const response = await fetch(url, {
        ...init,
        body: body ?? input.content,
        signal: abortController.signal,
      });
      const content =
        response.ok && endpoint.download
          ? new Uint8Array(await response.arrayBuffer())
          : await response.text();
      return { isSuccess: response.ok, content };
    } catch (cause) {
      throw new ApiError('networkUnavailable', `no response from ${endpoint.path}`, { cause });
    } finally {
      clearTimeout(timer);
    }
  }

  async function callEndpoint<E extends Endpoint>(endpoint: E, input: EndpointInput<E>) {
    const { isSuccess, content } = await sendRequest(endpoint, input);
    if (!isSuccess) {
      const { code, message, details } = parseResponse(apiErrorBodySchema, content, endpoint.path);
      throw new ApiError(code, message, { details });
    }
    return parseResponse<E['output']>(endpoint.output, content, endpoint.path);
  }

  return { callEndpoint, buildRequest };
}

/** Returns the concrete path, and the fields of `input` that are not path parameters. */
function substitutePathParameters(endpoint: Endpoint, input: object) {
  const fields = new Map<string, unknown>(
    Object.entries(input).filter(([, value]) => value !== undefined),
  );
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = fields.get(name);
    fields.delete(name);
    return encodeURIComponent(String(value));
  });
  return { path, fields };
}

function buildQueryString(fields: Map<string, unknown>): string {
  const query = new URLSearchParams();
  fields.forEach((value, name) => query.append(name, String(value)));
  return fields.size === 0 ? '' : `?${query.toString()}`;
}

function parseResponse<Schema extends z.ZodType>(
  schema: Schema,
  content: string | Uint8Array,
  path: string,
): z.output<Schema> {
  try {
    return schema.parse(typeof content === 'string' ? JSON.parse(content) : content);
  } catch (cause) {
    throw new ApiError('invalidResponse', `response from ${path} violates its schema`, { cause });
  }
}
