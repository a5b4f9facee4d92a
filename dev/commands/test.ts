import { getStack } from '../stack';
import { checkIndexes, resetProjectList } from './check-indexes';
import { runCommand, runProgram } from './processes';
import { startEmulators } from './start-emulators';

runCommand(async () => {
  const stack = getStack('test');
  await startEmulators(stack);
  resetProjectList(stack);
  const exitCode = await runProgram('jest', process.argv.slice(2), {});
  await checkIndexes(stack);
  return exitCode;
});
