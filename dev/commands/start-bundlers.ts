import path from 'node:path';

import { getPort, getStackEnvironment, LOOPBACK_HOST, type PortName, type Stack } from '../stack';
import { assertPortIsFree, startServer } from './processes';
import { getBuildDirectory } from './start-emulators';
import { writeMapFiles } from './write-map-files';

async function startExpo(stack: Stack, portName: PortName, args: string[]): Promise<void> {
  const port = getPort(stack, portName);
  await assertPortIsFree(port, portName);
  await startServer({
    name: `Expo (${portName})`,
    command: path.resolve('node_modules/.bin/expo'),
    args: ['start', ...args, '--port', String(port)],
    environment: {
      ...getStackEnvironment(stack),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: stack.host,
      BROWSER: 'none',
    },
    logPath: path.join(getBuildDirectory(stack), `${portName}.log`),
    readyPattern: /Waiting on/,
    echoPattern: /Bundled|Bundling failed|Unable to resolve/,
  });
}

export function startPhoneBundler(stack: Stack): Promise<void> {
  const hostArgs = stack.host === LOOPBACK_HOST ? ['--localhost'] : [];
  return startExpo(stack, 'phoneBundler', ['dev/native', '--dev-client', ...hostArgs]);
}

export function startBrowserPreview(stack: Stack, { isProduction = false } = {}): Promise<void> {
  writeMapFiles();
  const modeArgs = isProduction ? ['--no-dev'] : [];
  return startExpo(stack, 'browserPreview', ['dev/browser', '--web', '--localhost', ...modeArgs]);
}
