import { AppError } from '@/domain/core/errors';

import { createUploadQueue } from './upload-queue';

let requests;
let handlers;
let queue;

beforeEach(() => {
  jest.useFakeTimers();
  requests = [];
  handlers = {
    sendPhoto: ({ photoId }) =>
      new Promise((resolve, reject) => requests.push({ photoId, resolve, reject })),
    deletePhoto: jest.fn(),
    onStored: jest.fn(),
    onError: jest.fn(),
  };
  queue = createUploadQueue(handlers);
  queue.addUploads([{ photoId: 'first' }, { photoId: 'second' }]);
});

afterEach(() => jest.useRealTimers());

function getStatuses() {
  return queue.store.getState().uploads.map(upload => upload.status);
}

function resolveRequest(index) {
  requests[index].resolve(`url-of-${requests[index].photoId}`);
  return jest.advanceTimersByTimeAsync(0);
}

function rejectRequest(index, reason) {
  requests[index].reject(new AppError(reason, `Request ${index} was set to fail`));
  return jest.advanceTimersByTimeAsync(0);
}

it('sends one photo at a time', () => {
  expect(getStatuses()).toEqual(['sending', 'queued']);
});

it('fails the queued uploads too when the server is unreachable', async () => {
  await rejectRequest(0, 'unreachable');

  expect(getStatuses()).toEqual(['failed', 'failed']);
});

it('continues with the next photo after another failure', async () => {
  await rejectRequest(0, 'busy');

  expect(getStatuses()).toEqual(['failed', 'sending']);
});

it('drops an unreadable file', async () => {
  await rejectRequest(0, 'photo_unreadable');

  expect(queue.store.getState().uploads).toMatchObject([{ photoId: 'second' }]);
});

it('retries every failed upload', async () => {
  await rejectRequest(0, 'unreachable');

  queue.retryUploads();

  expect(getStatuses()).toEqual(['sending', 'queued']);
});

describe('an upload without an answer for 9 seconds', () => {
  beforeEach(() => jest.advanceTimersByTime(9000));

  it('is marked as slow', () => {
    expect(getStatuses()).toEqual(['slow', 'queued']);
  });

  it('can still finish', async () => {
    await resolveRequest(0);

    expect(getStatuses()).toEqual(['stored', 'sending']);
  });

  it('does not hold up the next photo once it is discarded', () => {
    queue.discardUpload('first');

    expect(requests.map(request => request.photoId)).toEqual(['first', 'second']);
  });

  it('is deleted when it finishes after it was discarded', async () => {
    queue.discardUpload('first');

    await resolveRequest(0);

    expect(handlers.deletePhoto.mock.calls).toEqual([['url-of-first']]);
  });

  it('is stored once when both it and its retry finish', async () => {
    queue.retryUploads();

    await resolveRequest(0);
    await resolveRequest(1);

    expect(handlers.onStored.mock.calls).toEqual([['first']]);
  });

  it('does not fail its retry when it times out', async () => {
    queue.retryUploads();

    await rejectRequest(0, 'unreachable');

    expect(getStatuses()).toEqual(['sending', 'queued']);
  });
});
