export interface Gateway {
  url: string;
  secret: string;
}

const GATEWAY_TIMEOUT_MS = 5000;

export function postJson({ url, secret }: Gateway, body: unknown): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${secret}` },
    body: JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
  });
}
