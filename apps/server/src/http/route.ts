import { ApiError } from '@shoe-repair/contract/api-error';
import type {
  Endpoint,
  EndpointOutput,
  MemberAccess,
  ParsedInput,
} from '@shoe-repair/contract/endpoint';
import { runTenantTransaction } from '../database/run-tenant-transaction.ts';
import { assertAccess } from './access.ts';
import type {
  MemberContext,
  MemberIoContext,
  PublicContext,
  Session,
  UserContext,
} from './context.ts';
import { parseInput } from './parse-input.ts';

export interface Route {
  endpoint: Endpoint;
  handleRequest: (context: PublicContext, session: Session | null, rawInput: unknown) => unknown;
}

type Operation<Context, E extends Endpoint> = (
  context: Context,
  input: ParsedInput<E>,
) => EndpointOutput<E> | Promise<EndpointOutput<E>>;

export function createPublicRoute<E extends Endpoint<{ role: 'public' }>>(
  endpoint: E,
  operation: Operation<PublicContext, E>,
): Route {
  return {
    endpoint,
    handleRequest: (context, _session, rawInput) =>
      operation(context, parseInput(endpoint, rawInput)),
  };
}

export function createUserRoute<E extends Endpoint<{ role: 'user' }>>(
  endpoint: E,
  operation: Operation<UserContext, E>,
): Route {
  return {
    endpoint,
    handleRequest: (context, session, rawInput) =>
      operation({ ...context, ...requireSession(session) }, parseInput(endpoint, rawInput)),
  };
}

/** Runs `operation` inside one tenant transaction. */
export function createMemberRoute<E extends Endpoint<MemberAccess>>(
  endpoint: E,
  operation: Operation<MemberContext, E>,
): Route {
  return createMemberIoRoute(endpoint, (context, input) =>
    context.runTenantTransaction(async (memberContext) => operation(memberContext, input)),
  );
}

/** Lets `operation` open its own short transactions around slow input and output. */
export function createMemberIoRoute<E extends Endpoint<MemberAccess>>(
  endpoint: E,
  operation: Operation<MemberIoContext, E>,
): Route {
  return {
    endpoint,
    handleRequest({ database, ...context }, session, rawInput) {
      const { user, membership } = requireSession(session);
      assertAccess(membership, endpoint.access);
      const ioContext: MemberIoContext = {
        ...context,
        ...membership,
        user,
        runTenantTransaction: (callback) =>
          runTenantTransaction(database, membership.business.id, (transaction) =>
            callback({ ...membership, transaction, currentTime: context.currentTime }),
          ),
      };
      return operation(ioContext, parseInput(endpoint, rawInput));
    },
  };
}

export function requireSession(session: Session | null): Session {
  if (!session) {
    throw new ApiError('unauthenticated', 'bearer token is missing, unknown or expired');
  }
  return session;
}
