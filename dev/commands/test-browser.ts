import { seedDemoData } from '../seed';
import { createDevContext } from '../server-context';
import { getStack } from '../stack';
import { checkIndexes, resetProjectList } from './check-indexes';
import { runCommand, runProgram } from './processes';
import { startBrowserPreview } from './start-bundlers';
import { startEmulators } from './start-emulators';

runCommand(async () => {
  const [projectName = 'flows', ...playwrightArgs] = process.argv.slice(2);
  const stack = getStack('browser');
  await startEmulators(stack);
  resetProjectList(stack);
  await Promise.all([seedDemoData(createDevContext(stack)), startBrowserPreview(stack)]);
  const exitCode = await runProgram(
    'playwright',
    ['test', `--project=${projectName}`, ...playwrightArgs],
    {}
  );
  await checkIndexes(stack);
  return exitCode;
});
