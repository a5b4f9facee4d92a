// Production sends a listener every change up to a time before it reports that time. The emulator
// can report the time first. The SDK then records a missing document as missing at that time, and
// ignores its creation as older. This proxy stamps each message with its own time of arrival.
import { once } from 'node:events';
import { createServer, type IncomingMessage, request, type ServerResponse } from 'node:http';
import { pipeline } from 'node:stream';

import { noop, omit } from 'es-toolkit';

import { getPort, LOOPBACK_HOST, type Stack } from '../stack';

const TIMESTAMP_FIELD_PATTERN = /("(?:readTime|updateTime)":\s*")[^"]+/g;

let lastTimestampMs = 0;

function createTimestamp(): string {
  lastTimestampMs = Math.max(Date.now(), lastTimestampMs + 1);
  return new Date(lastTimestampMs).toISOString();
}

/** A WebChannel frame is its length in characters, a line break, and that much JSON. */
export async function* restampFrames(chunks: AsyncIterable<string>): AsyncGenerator<string> {
  let buffer = '';
  for await (const chunk of chunks) {
    buffer += chunk;
    while (buffer.includes('\n')) {
      const startIndex = buffer.indexOf('\n') + 1;
      const endIndex = startIndex + Number(buffer.slice(0, startIndex));
      if (buffer.length < endIndex) break;
      const json = buffer
        .slice(startIndex, endIndex)
        .replace(TIMESTAMP_FIELD_PATTERN, (_field, prefix) => prefix + createTimestamp());
      buffer = buffer.slice(endIndex);
      yield `${json.length}\n${json}`;
    }
  }
}

function forwardRequest(port: number, incoming: IncomingMessage, outgoing: ServerResponse): void {
  const { method, url: path = '' } = incoming;
  const headers = omit(incoming.headers, ['accept-encoding', 'connection']);
  const upstream = request({ host: LOOPBACK_HOST, port, method, path, headers, agent: false });
  upstream.on('error', () => outgoing.destroy());
  outgoing.on('close', () => upstream.destroy());

  upstream.on('response', response => {
    const { statusCode = 502 } = response;
    outgoing.writeHead(statusCode, omit(response.headers, ['content-length', 'connection']));
    outgoing.flushHeaders();
    const isListenStream = method === 'GET' && statusCode === 200 && path.includes('/Listen/');
    if (isListenStream) pipeline(response.setEncoding('utf8'), restampFrames, outgoing, noop);
    else pipeline(response, outgoing, noop);
  });
  incoming.pipe(upstream);
}

/** Serves the app's Firestore requests on `listenHost`, until the process ends. */
export async function startFirestoreProxy(stack: Stack, listenHost: string): Promise<void> {
  const server = createServer((incoming, outgoing) =>
    forwardRequest(getPort(stack, 'firestore'), incoming, outgoing)
  );
  await once(server.listen(getPort(stack, 'firestoreProxy'), listenHost), 'listening');
}
