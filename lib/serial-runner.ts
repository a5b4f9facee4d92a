import { Mutex } from 'es-toolkit';

/** Returns a function that starts each task after the tasks passed to it earlier have settled. */
export function createSerialRunner(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  const mutex = new Mutex();
  return async function runSerially(task) {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  };
}
