import { assertSuccessStatus, type Gateway, postJson } from './post-json';

export interface SmsSender {
  /** `phone` is in E.164 form. Rejects when the message was not accepted. */
  send: (phone: string, text: string) => Promise<void>;
}

export function createHttpSmsSender(gateway: Gateway): SmsSender {
  return {
    async send(phone, text) {
      assertSuccessStatus('SMS', await postJson(gateway, { phone, text }));
    },
  };
}
