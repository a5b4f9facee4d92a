import { type Gateway, postJson } from './post-json';

export interface PushToken {
  platform: 'ios' | 'android';
  token: string;
}

export interface PushPayload {
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface PushSender {
  /** Rejects when the gateway fails, which says nothing about the token. */
  send: (token: PushToken, payload: PushPayload) => Promise<'sent' | 'token_rejected'>;
}

const STATUS_GONE = 410;

export function createHttpPushSender(gateway: Gateway): PushSender {
  return {
    async send({ platform, token }, payload) {
      const response = await postJson(gateway, { platform, token, payload });
      if (response.status === STATUS_GONE) return 'token_rejected';
      if (!response.ok) throw new Error(`The push gateway returned status ${response.status}`);
      return 'sent';
    },
  };
}
