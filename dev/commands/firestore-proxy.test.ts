import { Readable } from 'node:stream';

import { restampFrames } from './firestore-proxy';

function toFrame(message) {
  const json = JSON.stringify(message);
  return `${json.length}\n${json}`;
}

async function restampMessages(chunks) {
  const frames = await Readable.from(restampFrames(chunks)).toArray();
  return frames.map(frame => JSON.parse(frame.split('\n')[1]));
}

it('gives a change a later time than the snapshot that arrived before it', async () => {
  const [snapshot, change] = await restampMessages([
    toFrame({ readTime: '2027-01-10T12:00:02Z' }),
    toFrame({ updateTime: '2027-01-10T12:00:01Z' }),
  ]);

  expect(Date.parse(change.updateTime)).toBeGreaterThan(Date.parse(snapshot.readTime));
});

it('joins a frame that arrives in several chunks', async () => {
  const frame = toFrame({ text: 'Café' });

  const messages = await restampMessages([frame.slice(0, 1), frame.slice(1, 8), frame.slice(8)]);

  expect(messages).toEqual([{ text: 'Café' }]);
});

it('leaves a member’s text that looks like a timestamp field', async () => {
  const message = { text: '"readTime": "soon"' };

  expect(await restampMessages([toFrame(message)])).toEqual([message]);
});
