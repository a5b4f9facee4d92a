// Keeps the test emulators running, so that `npx jest PATH` starts at once.
import { getStack } from '../stack';
import { runCommand, waitForInterrupt } from './processes';
import { startEmulators } from './start-emulators';

runCommand(async () => {
  await startEmulators(getStack('test'), { isWatching: true });
  console.log('The test emulators are running. Run `npx jest PATH` in another terminal.');
  return waitForInterrupt();
});
