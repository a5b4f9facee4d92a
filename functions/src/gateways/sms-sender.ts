import { type Gateway, postJson } from './post-json';

export interface SmsSender {
  /** `phone` is in E.164 form. Rejects when the message was not accepted. */
  send: (phone: string, text: string) => Promise<void>;
}

export function createHttpSmsSender(gateway: Gateway): SmsSender {
  return {
    async send(phone, text) {
      const response = await postJson(gateway, { phone, text });
      if (!response.ok) throw new Error(`The SMS gateway returned status ${response.status}`);
    },
  };
}
