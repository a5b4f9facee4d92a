import { copyFileSync, mkdirSync, watchFile, writeFileSync } from 'node:fs';
import path from 'node:path';

import { context as createBundler } from 'esbuild';

import { prepareFunctionsBundle } from '@/scripts/functions-bundle';

import { getPort, getStackEnvironment, LOOPBACK_HOST, type PortName, type Stack } from '../stack';
import { startFirestoreProxy } from './firestore-proxy';
import { assertPortIsFree, findProgram, onStop, startServer } from './processes';

const RULES_FILE = 'firestore.rules';
const EMULATOR_NAMES = [
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;
const DEVICE_FACING_PORTS: PortName[] = ['auth', 'firestoreProxy', 'functions'];

/** Generated configuration, the functions bundle and logs. The CLI does not watch a dot directory. */
export function getBuildDirectory(stack: Stack): string {
  const buildDirectory = path.resolve('dev/output', stack.name);
  mkdirSync(buildDirectory, { recursive: true });
  return buildDirectory;
}

function getListenHost(stack: Stack, name: PortName): string {
  const isOpenToLan = stack.host !== LOOPBACK_HOST && DEVICE_FACING_PORTS.includes(name);
  return isOpenToLan ? '0.0.0.0' : LOOPBACK_HOST;
}

function writeFirebaseConfig(stack: Stack): void {
  function getAddress(name: PortName): { host: string; port: number } {
    return { host: getListenHost(stack, name), port: getPort(stack, name) };
  }
  const config = {
    firestore: { rules: RULES_FILE },
    functions: { source: 'functions' },
    emulators: {
      ...Object.fromEntries(EMULATOR_NAMES.map(name => [name, getAddress(name)])),
      firestore: {
        ...getAddress('firestore'),
        websocketPort: getPort(stack, 'firestoreWebSocket'),
      },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  writeFileSync(
    path.join(getBuildDirectory(stack), 'firebase.json'),
    JSON.stringify(config, null, 2)
  );
}

/** Starts Auth, Firestore and Functions. With `isWatching`, edits to rules and functions apply. */
export async function startEmulators(stack: Stack, { isWatching = false } = {}): Promise<void> {
  findProgram(['java'], 'Java');
  const command = findProgram(['firebase'], 'The Firebase CLI');
  for (const name of EMULATOR_NAMES)
    await assertPortIsFree(getPort(stack, name), `${name} emulator`);
  await assertPortIsFree(getPort(stack, 'firestoreProxy'), 'Firestore proxy');
  await startFirestoreProxy(stack, getListenHost(stack, 'firestoreProxy'));

  const buildDirectory = getBuildDirectory(stack);
  writeFirebaseConfig(stack);
  const rulesCopyPath = path.join(buildDirectory, RULES_FILE);
  copyFileSync(RULES_FILE, rulesCopyPath);
  const functionsDirectory = path.join(buildDirectory, 'functions');
  const bundler = await createBundler(
    await prepareFunctionsBundle('dev/functions/index.ts', functionsDirectory)
  );
  onStop(() => bundler.dispose());
  await bundler.rebuild();
  // The CLI passes this file, and not its own environment, to the functions.
  writeFileSync(
    path.join(functionsDirectory, '.env.local'),
    `EXPO_PUBLIC_STACK=${stack.name}\nEXPO_PUBLIC_STACK_HOST=${stack.host}\nMETADATA_SERVER_DETECTION=none\n`
  );
  if (isWatching) {
    await bundler.watch({ delay: 2000 });
    watchFile(RULES_FILE, { interval: 1000 }, () => copyFileSync(RULES_FILE, rulesCopyPath));
  }

  await startServer({
    name: 'The Firebase CLI',
    command,
    args: [
      'emulators:start',
      ...['--only', 'auth,firestore,functions', '--project', stack.projectId],
      // This runs all functions in one process. The default starts one per concurrent request.
      ...['--inspect-functions', String(getPort(stack, 'inspector'))],
    ],
    environment: {
      METADATA_SERVER_DETECTION: 'none',
      NODE_OPTIONS: `--require ${JSON.stringify(path.resolve('dev/commands/disable-keep-alive.js'))}`,
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
    workingDirectory: buildDirectory,
    logPath: path.join(buildDirectory, 'emulators.log'),
    readyPattern: /All emulators ready/,
    echoPattern: isWatching ? /SMS to|To reset the password|"severity":"ERROR"/ : undefined,
  });
  Object.assign(process.env, getStackEnvironment(stack));
}
