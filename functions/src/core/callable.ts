import { GrpcStatus } from 'firebase-admin/firestore';
import { type CallableOptions, HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';

import type { Contract } from '@/domain/core/contract';
import { AppError } from '@/domain/core/errors';
import { toValidationError } from '@/domain/core/validation';

import { authorizeCaller, type AccessLevel, type CallerFor, type Identity } from './caller';
import type { Endpoint, ServerContext } from './context';

export type CallContext<Access extends AccessLevel = 'member'> = ServerContext & {
  caller: CallerFor<Access>;
};

interface Callable<Input = unknown, Output = unknown> extends Endpoint {
  contract: Contract;
  access: AccessLevel;
  /** Authorizes, validates and runs one request. The deployed function and the tests call this. */
  handleRequest: (context: ServerContext, identity: Identity, data: Input) => Promise<Output>;
}

const RETRYABLE_STATUSES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.UNAVAILABLE,
];

function mapContentionError(error: unknown): never {
  if (error instanceof Error && 'code' in error && RETRYABLE_STATUSES.includes(error.code)) {
    throw new AppError('busy', `Firestore status ${String(error.code)}: ${error.message}`);
  }
  throw error;
}

function mapToHttpsError(error: unknown): never {
  if (!(error instanceof AppError)) throw error;
  const { reason, params } = error;
  throw new HttpsError('failed-precondition', error.message, { reason, params });
}

export function defineCallable<
  Input extends z.ZodType,
  Output extends z.ZodType,
  Access extends AccessLevel,
>(
  contract: Contract<Input, Output>,
  { access, ...options }: { access: Access } & Pick<CallableOptions, 'memory'>,
  handler: (context: CallContext<Access>, input: z.output<Input>) => Promise<z.input<Output>>
): Callable<unknown, z.input<Output>> {
  async function handleRequest(
    context: ServerContext,
    identity: Identity,
    data: unknown
  ): Promise<z.input<Output>> {
    const caller = await authorizeCaller(context, identity, access);
    const input = contract.input.safeParse(data);
    if (!input.success) {
      throw toValidationError(input.error, `${contract.name}: ${z.prettifyError(input.error)}`);
    }
    return handler({ ...context, caller }, input.data).catch(mapContentionError);
  }

  return {
    name: contract.name,
    contract,
    access,
    handleRequest,
    createFunction: getContext =>
      onCall(options, async ({ auth, data, rawRequest }) => {
        const identity: Identity = {
          userId: auth?.uid ?? null,
          isModerator: auth?.token.role === 'moderator',
          // Google's front end appends the peer address; earlier entries come from the client.
          address: rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? 'unknown',
        };
        return handleRequest(await getContext(), identity, data).catch(mapToHttpsError);
      }),
  };
}
