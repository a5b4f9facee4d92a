import type { Firestore } from 'firebase-admin/firestore';

import type { PushSender } from '@/functions/src/gateways/push-sender';
import type { SmsSender } from '@/functions/src/gateways/sms-sender';

import { type OutboxMessage, outboxMessageSchema } from '../contracts';

const OUTBOX_COLLECTION = 'devOutbox';

async function recordMessage(db: Firestore, message: Omit<OutboxMessage, 'sentAt'>): Promise<void> {
  await db.collection(OUTBOX_COLLECTION).add({ ...message, sentAt: Date.now() });
}

/** What the fake senders recorded, newest first. */
export async function readOutbox(db: Firestore, recipient?: string): Promise<OutboxMessage[]> {
  const outbox = db.collection(OUTBOX_COLLECTION);
  const { docs } = await (recipient ? outbox.where('recipient', '==', recipient) : outbox).get();
  return docs.map(doc => outboxMessageSchema.parse(doc.data())).sort((a, b) => b.sentAt - a.sentAt);
}

export function createFakeSmsSender(db: Firestore, log: (line: string) => void): SmsSender {
  return {
    async send(phone, text) {
      log(`SMS to ${phone}: ${text}`);
      await recordMessage(db, { channel: 'sms', recipient: phone, title: '', text, data: {} });
    },
  };
}

export function createFakePushSender(db: Firestore): PushSender {
  return {
    async send({ token }, { title, body, data }) {
      await recordMessage(db, { channel: 'push', recipient: token, title, text: body, data });
      return 'sent';
    },
  };
}
