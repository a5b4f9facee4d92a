import { createHmac } from 'node:crypto';

import type { ServerContext } from './context';

// Numbers, addresses and codes are few enough to enumerate, so an unkeyed hash would not hide them.
export function computeKeyedHash({ phoneCodeSecret }: ServerContext, text: string): string {
  return createHmac('sha256', phoneCodeSecret).update(text).digest('hex');
}

export function hashAddress(context: ServerContext, address: string): string {
  return computeKeyedHash(context, `address:${address}`);
}
