import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { getPort, getStack, LOOPBACK_HOST } from '@/dev/stack';

const stopCallbacks = [];

/**
 * A TCP proxy to one of the test emulators. Its `fault` is null, `silent` (it accepts and never
 * answers) or `lostResponse` (the request arrives, and the connection closes before the answer).
 */
export async function startFaultyProxy(portName, initialFault) {
  const sockets = new Set();
  let fault = initialFault;

  const proxy = createServer(client => {
    sockets.add(client.on('error', () => {}));
    if (fault === 'silent') return;
    const upstream = connect(getPort(getStack('test'), portName), LOOPBACK_HOST);
    sockets.add(upstream.on('error', () => {}));
    client.pipe(upstream);
    if (fault === 'lostResponse') upstream.once('data', () => client.destroy());
    else upstream.pipe(client);
  }).listen(0, LOOPBACK_HOST);
  await once(proxy, 'listening');

  function clearFault() {
    fault = null;
    sockets.forEach(socket => socket.destroy());
  }
  stopCallbacks.push(clearFault, () => proxy.close());
  return { address: [LOOPBACK_HOST, proxy.address().port], clearFault };
}

afterEach(() => stopCallbacks.splice(0).forEach(stop => stop()));
