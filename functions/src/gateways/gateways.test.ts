import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { range } from 'es-toolkit';

import { createHttpPushSender } from './push-sender';
import { createHttpSmsSender } from './sms-sender';

const TOKEN = { platform: 'ios', token: 'device-token' };
const PAYLOAD = { title: 'Walk', body: 'Starts soon.', data: { eventId: 'walk' } };

let server;

/** Starts a gateway on a loopback port, and records the requests that it receives. */
async function startGateway(respond) {
  const requests = [];
  server = createServer(async (request, response) => {
    const { method, headers } = request;
    requests.push({ method, headers, body: await json(request) });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}/send`, secret: 'key', requests };
}

function respondWith(status, headers = {}) {
  return response => response.writeHead(status, headers).end();
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe('the SMS gateway', () => {
  it('receives the number and the text as JSON, with the secret', async () => {
    const gateway = await startGateway(respondWith(202));

    await createHttpSmsSender(gateway).send('+13125550100', 'Your code is 123456');

    expect(gateway.requests).toMatchObject([
      {
        method: 'POST',
        headers: { authorization: 'Bearer key', 'content-type': 'application/json' },
        body: { phone: '+13125550100', text: 'Your code is 123456' },
      },
    ]);
  });

  it('fails the send with an error status', async () => {
    const sender = createHttpSmsSender(await startGateway(respondWith(500)));

    await expect(sender.send('+13125550100', 'Code')).rejects.toThrow('status 500');
  });

  it('cannot redirect the request', async () => {
    const gateway = await startGateway(respondWith(307, { location: '/other' }));

    await expect(createHttpSmsSender(gateway).send('+13125550100', 'Code')).rejects.toThrow();
    expect(gateway.requests).toHaveLength(1);
  });
});

describe('the push gateway', () => {
  it('receives the platform, the token and the payload', async () => {
    const gateway = await startGateway(respondWith(200));

    await createHttpPushSender(gateway).send(TOKEN, PAYLOAD);

    expect(gateway.requests[0].body).toEqual({ ...TOKEN, payload: PAYLOAD });
  });

  it.each([
    [200, 'sent'],
    [410, 'token_rejected'],
  ])('answers %i for %s', async (status, expected) => {
    const sender = createHttpPushSender(await startGateway(respondWith(status)));

    await expect(sender.send(TOKEN, PAYLOAD)).resolves.toBe(expected);
  });

  it.each([401, 404, 503])('fails the send with status %i', async status => {
    const sender = createHttpPushSender(await startGateway(respondWith(status)));

    await expect(sender.send(TOKEN, PAYLOAD)).rejects.toThrow(`status ${status}`);
  });

  it('times out when it never answers', async () => {
    const sender = createHttpPushSender(await startGateway(() => {}));

    await expect(sender.send(TOKEN, PAYLOAD)).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  it('is skipped after three unanswered requests', async () => {
    const gateway = await startGateway(response => response.destroy());
    const sender = createHttpPushSender(gateway);
    await Promise.allSettled(range(3).map(() => sender.send(TOKEN, PAYLOAD)));

    await expect(sender.send(TOKEN, PAYLOAD)).rejects.toThrow('skipped');
    expect(gateway.requests).toHaveLength(3);
  });
});
