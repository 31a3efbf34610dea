import type { Permission } from '@shoe-repair/domain/permissions';
import type { z } from 'zod';

export interface MemberAccess {
  role: 'member' | 'owner';
  permission?: Permission;
  plan?: 'premium';
}

/** `public` needs no session; `user` needs a session but no business. */
export type Access = { role: 'public' } | { role: 'user' } | MemberAccess;

export interface Endpoint<EndpointAccess extends Access = Access> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: EndpointAccess;
  /** The path parameters and the query or JSON body, as one object. */
  input: z.ZodType<object, object>;
  output: z.ZodType;
  /** The request body is the bytes of `input.content`; the other fields go in the query. */
  upload?: { contentType: string; maxByteCount: number };
  /** The response body is bytes instead of JSON. */
  download?: { contentType: string };
}

/** What a caller passes. */
export type EndpointInput<E extends Endpoint> = z.input<E['input']>;
/** What the server's operation receives, after validation and defaults. */
export type ParsedInput<E extends Endpoint> = z.output<E['input']>;
export type EndpointOutput<E extends Endpoint> = z.output<E['output']>;
export type EmptyOutput = Record<string, never>;

export function hasJsonBody(endpoint: Endpoint): boolean {
  return endpoint.method !== 'GET' && endpoint.method !== 'DELETE' && !endpoint.upload;
}
