import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { MINUTE_MS } from '@/domain/time/durations';
import { callFunction } from '@/services/request';

import { runJobsContract } from '../contracts';
import { createNodeClients } from '../node-clients';
import { seedDemoData } from '../seed';
import { createDevContext } from '../server-context';
import {
  getBrowserPreviewUrl,
  getOrigin,
  getStack,
  getStackEnvironment,
  type Stack,
} from '../stack';
import { getTestEmail, TEST_LOGINS, TEST_PASSWORD } from '../test-logins';
import { runCommand, waitForInterrupt } from './processes';
import { startBrowserPreview, startPhoneBundler } from './start-bundlers';
import { getBuildDirectory, startEmulators } from './start-emulators';

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find(entry => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error('--lan needs a network interface with an IPv4 address');
  return address;
}

function startScheduler(stack: Stack): void {
  const firebase = createNodeClients(stack);
  setInterval(() => {
    callFunction(firebase, runJobsContract, {}).catch((error: Error) =>
      console.error(`Scheduled jobs failed: ${error.message}`)
    );
  }, MINUTE_MS);
}

function describeTestLogins(): string {
  const logins = TEST_LOGINS.map(
    ({ userId, description }) => `  ${getTestEmail(userId).padEnd(24)}${description}`
  );
  return `Test logins, with the password ${TEST_PASSWORD}:\n${logins.join('\n')}`;
}

const EMPTY_DATABASE_NOTE = `The database is empty, so there are no test logins. Sign up in the app, then follow
docs/deployment.md for the first moderator and docs/importing.md for a city's places.`;

function printSummary(stack: Stack, isEmpty: boolean): void {
  console.log(`
Outpaw is running. Ctrl-C stops it.

  Browser preview  ${getBrowserPreviewUrl(stack)}
  Phone bundler    ${getOrigin(stack, 'phoneBundler')} (open it in a development build)
  Firestore        ${getStackEnvironment(stack).FIRESTORE_EMULATOR_HOST} (project ${stack.projectId})
  Logs             ${getBuildDirectory(stack)}

${isEmpty ? EMPTY_DATABASE_NOTE : describeTestLogins()}
`);
}

runCommand(async () => {
  const { values } = parseArgs({
    options: { lan: { type: 'boolean' }, empty: { type: 'boolean', default: false } },
  });
  const stack = getStack('dev', values.lan ? findLanAddress() : undefined);

  console.log('Starting the emulators and bundlers…');
  await startEmulators(stack, { isWatching: true });
  await Promise.all([
    values.empty ? null : seedDemoData(createDevContext(stack)),
    startPhoneBundler(stack),
    startBrowserPreview(stack),
  ]);
  startScheduler(stack);
  printSummary(stack, values.empty);
  return waitForInterrupt();
});
