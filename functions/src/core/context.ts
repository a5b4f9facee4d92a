import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { PushSender } from '../gateways/push-sender';
import type { SmsSender } from '../gateways/sms-sender';

/** What an entry point supplies, resolved for one request or job run. */
export interface ServerContext {
  db: Firestore;
  auth: Auth;
  now: number;
  /** The address of the `serveMedia` function. */
  mediaBaseUrl: string;
  /** The key for hashing phone codes, phone numbers and network addresses. */
  phoneCodeSecret: string;
  smsDailyLimit: number;
  /** Null when the operator has configured no gateway. */
  smsSender: SmsSender | null;
  pushSender: PushSender | null;
}

export type ContextFactory = () => Promise<ServerContext>;

/** One deployed function. */
export interface Endpoint {
  name: string;
  createFunction: (getContext: ContextFactory) => unknown;
}
