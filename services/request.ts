import { FirebaseError } from 'firebase/app';
import { runTransaction, type Transaction } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';
import { z } from 'zod';

import type { Contract } from '@/domain/core/contract';
import { AppError, type ErrorReason, hasErrorReason } from '@/domain/core/errors';
import { isErrorReason } from '@/domain/core/validation';

import type { FirebaseClients } from './firebase';
import { updateIdToken } from './id-token';

/** Leaves time to show a message within 10 seconds of a tap. */
const REQUEST_TIMEOUT_MS = 9000;

const REASONS_BY_CODE: Record<string, ErrorReason> = {
  unavailable: 'unreachable',
  // The lite SDK's code for a request without a response.
  unknown: 'unreachable',
  'deadline-exceeded': 'unreachable',
  aborted: 'busy',
  'resource-exhausted': 'busy',
  'permission-denied': 'not_allowed',
  unauthenticated: 'session_expired',
  'auth/network-request-failed': 'unreachable',
  'auth/user-token-expired': 'session_expired',
  // The SDK reports a lost connection and a server crash with the same code.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'functions/resource-exhausted': 'busy',
  'functions/unauthenticated': 'session_expired',
};

const refusalSchema = z.object({
  details: z.object({
    reason: z.custom<ErrorReason>(isErrorReason),
    params: z.record(z.string(), z.union([z.string(), z.number()])),
  }),
});

function toAppError(error: unknown, description: string): unknown {
  if (!(error instanceof FirebaseError)) return error;
  const message = `${description}: ${error.message}`;
  const refusal = refusalSchema.safeParse(error).data?.details;
  if (refusal) return new AppError(refusal.reason, message, refusal.params);
  const reason = REASONS_BY_CODE[error.code];
  return reason ? new AppError(reason, message) : error;
}

/** Every request goes through this: it adds the timeout and maps SDK errors to reasons. */
export async function awaitRequest<Result>(
  request: Promise<Result>,
  description: string,
  timeoutMs: number = REQUEST_TIMEOUT_MS
): Promise<Result> {
  const timeoutError = new AppError(
    'unreachable',
    `${description} timed out after ${timeoutMs} ms`
  );
  try {
    return await pTimeout(request, { milliseconds: timeoutMs, message: timeoutError });
  } catch (error) {
    throw toAppError(error, description);
  }
}

/**
 * Runs `send` with a valid ID token, and once more with a new one when the server refuses it.
 * `assertPending` throws after the timeout, since a late commit could overwrite a newer write.
 */
function sendWithIdToken<Result>(
  firebase: FirebaseClients,
  description: string,
  timeoutMs: number,
  send: (assertPending: () => void) => Promise<Result>
): Promise<Result> {
  let isSettled = false;

  function assertPending(): void {
    if (isSettled) throw new Error(`${description} was abandoned after its timeout`);
  }

  // The functions SDK would send a guest's request when it cannot refresh an expired token.
  async function sendAttempt(isForced: boolean): Promise<Result> {
    await updateIdToken(firebase, { isForced });
    assertPending();
    return send(assertPending);
  }

  const request = sendAttempt(false).catch(error => {
    const isTokenRefused = hasErrorReason(toAppError(error, description), 'session_expired');
    if (isTokenRefused && firebase.auth.currentUser) return sendAttempt(true);
    throw error;
  });
  return awaitRequest(request, description, timeoutMs).finally(() => {
    isSettled = true;
  });
}

export async function callFunction<Input extends z.ZodType, Output extends z.ZodType>(
  firebase: FirebaseClients,
  { name, output, timeoutMs = REQUEST_TIMEOUT_MS }: Contract<Input, Output>,
  input: z.input<Input>
): Promise<z.output<Output>> {
  // The SDK encodes undefined as null, which an optional field does not accept.
  const data: unknown = JSON.parse(JSON.stringify(input));
  const callable = httpsCallable(firebase.functions, name, { timeout: timeoutMs });
  const response = await sendWithIdToken(firebase, name, timeoutMs, () => callable(data));
  return output.parse(response.data);
}

/**
 * Every client write goes through this. Unlike `setDoc`, a transaction fails without a connection
 * and never shows in local queries, so a failed write changes nothing and is not sent later.
 */
export function commitWrites<Result>(
  firebase: FirebaseClients,
  description: string,
  write: (transaction: Transaction) => Result | Promise<Result>
): Promise<Result> {
  return sendWithIdToken(firebase, description, REQUEST_TIMEOUT_MS, assertPending =>
    runTransaction(
      firebase.liteDb,
      async transaction => {
        const result = await write(transaction);
        assertPending();
        return result;
      },
      { maxAttempts: 2 }
    )
  );
}
