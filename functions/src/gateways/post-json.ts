export interface Gateway {
  url: string;
  secret: string;
}

const GATEWAY_TIMEOUT_MS = 5000;

/** Resolves with the response's status. */
export async function postJson({ url, secret }: Gateway, body: unknown): Promise<number> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${secret}` },
    body: JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
  });
  // An unread body holds its connection until garbage collection.
  await response.body?.cancel();
  return response.status;
}

export function assertSuccessStatus(gatewayName: string, status: number): void {
  if (status >= 300) throw new Error(`The ${gatewayName} gateway returned status ${status}`);
}
