import { FirebaseError } from 'firebase/app';
import { runTransaction, type Transaction } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';
import { z } from 'zod';

import type { Contract } from '@/domain/core/contract';
import { AppError, type ErrorReason } from '@/domain/core/errors';
import { isErrorReason } from '@/domain/core/validation';

import type { FirebaseClients } from './firebase';

/** Leaves time to show a message within 10 seconds of a tap. */
const REQUEST_TIMEOUT_MS = 9000;

const REASONS_BY_CODE: Record<string, ErrorReason> = {
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  aborted: 'busy',
  'permission-denied': 'not_allowed',
  unauthenticated: 'session_expired',
  'auth/network-request-failed': 'unreachable',
  'auth/user-token-expired': 'session_expired',
  // The SDK reports a lost connection and a server crash with the same code.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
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

export async function callFunction<Input extends z.ZodType, Output extends z.ZodType>(
  { functions }: FirebaseClients,
  { name, output, timeoutMs = REQUEST_TIMEOUT_MS }: Contract<Input, Output>,
  input: z.input<Input>
): Promise<z.output<Output>> {
  // The SDK encodes undefined as null, which an optional field does not accept.
  const data: unknown = JSON.parse(JSON.stringify(input));
  const request = httpsCallable(functions, name, { timeout: timeoutMs })(data);
  return output.parse((await awaitRequest(request, name, timeoutMs)).data);
}

/**
 * Every client write goes through this. Unlike `setDoc`, a transaction fails without a connection
 * and never shows in local queries, so a failed write changes nothing and is not sent later.
 */
export function commitWrites<Result>(
  { db }: FirebaseClients,
  description: string,
  write: (transaction: Transaction) => Result | Promise<Result>
): Promise<Result> {
  let isSettled = false;
  async function runAttempt(transaction: Transaction): Promise<Result> {
    const result = await write(transaction);
    // The SDK keeps going after the timeout, and a late commit could overwrite a newer write.
    if (isSettled) throw new Error(`${description} was abandoned after its timeout`);
    return result;
  }
  const request = runTransaction(db, runAttempt, { maxAttempts: 2 });
  return awaitRequest(request, description).finally(() => {
    isSettled = true;
  });
}
