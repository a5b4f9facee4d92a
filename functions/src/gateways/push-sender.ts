import { assertSuccessStatus, type Gateway, postJson } from './post-json';

interface PushToken {
  platform: 'ios' | 'android';
  token: string;
}

interface PushPayload {
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface PushSender {
  /** Rejects when the gateway fails, which says nothing about the token. */
  send: (token: PushToken, payload: PushPayload) => Promise<'sent' | 'token_rejected'>;
}

const STATUS_GONE = 410;
const MAX_UNANSWERED_COUNT = 3;

/**
 * Create one for each request or job run. It stops calling a gateway that mostly does not answer,
 * since a timeout for each page of recipients would outlast the function.
 */
export function createHttpPushSender(gateway: Gateway): PushSender {
  let answeredCount = 0;
  let unansweredCount = 0;

  return {
    async send({ platform, token }, payload) {
      if (unansweredCount >= MAX_UNANSWERED_COUNT && unansweredCount > answeredCount) {
        throw new Error(`The push gateway is skipped after ${unansweredCount} unanswered requests`);
      }
      const status = await postJson(gateway, { platform, token, payload }).catch(error => {
        unansweredCount += 1;
        throw error;
      });
      answeredCount += 1;
      if (status === STATUS_GONE) return 'token_rejected';
      assertSuccessStatus('push', status);
      return 'sent';
    },
  };
}
