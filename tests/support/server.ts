// Calls handlers in this process, on a project of its own that is emptied before each test.
import { registerProject } from '@/dev/commands/check-indexes';
import { createDevContext } from '@/dev/server-context';
import { getOrigin, getStack } from '@/dev/stack';

const testStack = getStack('test');
export const stack = { ...testStack, projectId: `demo-worker-${process.pid}` };
registerProject(testStack, stack.projectId);

/** Pass it to jobs and to the functions in `dev/inserts`. `now` is set before each test. */
export const server = createDevContext(stack);

/** Calls `callable` as `member`, or as a guest for null. `overrides` replaces parts of the context. */
export function callAs(member, callable, input, overrides = {}) {
  const identity = {
    userId: member?.id ?? null,
    isModerator: member?.role === 'moderator',
    address: '127.0.0.1',
  };
  return callable.handleRequest({ ...server, ...overrides }, identity, input);
}

async function deleteResource(portName, resourcePath) {
  const url = `${getOrigin(stack, portName)}/emulator/v1/projects/${stack.projectId}/${resourcePath}`;
  // The emulator can close a kept-alive connection just as it is reused.
  const response = await fetch(url, { method: 'DELETE', headers: { connection: 'close' } });
  if (!response.ok) throw new Error(`DELETE ${url} returned status ${response.status}`);
}

beforeEach(async () => {
  await Promise.all([
    deleteResource('firestore', 'databases/(default)/documents'),
    deleteResource('auth', 'accounts'),
  ]);
  server.now = Date.now();
});

afterAll(() => server.db.terminate());
