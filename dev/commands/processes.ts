import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

import which from 'which';

import { LOOPBACK_HOST } from '../stack';

const stopCallbacks: (() => Promise<void> | void)[] = [];

export function onStop(callback: () => Promise<void> | void): void {
  stopCallbacks.push(callback);
}

let stopping: Promise<unknown> | undefined;

async function stopAndExit(exitCode: number): Promise<void> {
  stopping ??= Promise.allSettled(stopCallbacks.map(callback => callback()));
  await stopping;
  process.exit(exitCode);
}

/** Runs a command's `main`, and stops every server that it started when it ends or on Ctrl-C. */
export function runCommand(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAndExit(130));
  main().then(stopAndExit, (error: Error) => {
    console.error(`\n${error.message}`);
    return stopAndExit(1);
  });
}

export function waitForInterrupt(): Promise<never> {
  return new Promise(() => {});
}

export function findProgram(names: string[], description: string): string {
  const programPath = names.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!programPath) {
    throw new Error(
      `${description} is not on PATH (looked for ${names.join(', ')}). See the README.`
    );
  }
  return programPath;
}

export function findChromium(): string {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  return process.env.CHROMIUM_PATH ?? findProgram(names, 'Chromium');
}

export async function assertPortIsFree(port: number, purpose: string): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening').catch(() => {
    throw new Error(`Port ${port} (${purpose}) is in use. Stop the program that holds it.`);
  });
  await once(server.close(), 'close');
}

interface ServerOptions {
  name: string;
  command: string;
  args: string[];
  environment: Record<string, string>;
  workingDirectory?: string;
  logPath: string;
  /** The line of output that says that the server is ready. */
  readyPattern: RegExp;
  /** Lines of output to print as well as to log. */
  echoPattern?: RegExp;
}

async function stopServer(child: ChildProcess): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null || child.pid === undefined) return;
  const exit = once(child, 'exit');
  process.kill(-child.pid, 'SIGINT');
  await exit;
}

/** Resolves once the server is ready. If it exits by itself, the whole command stops. */
export function startServer(options: ServerOptions): Promise<void> {
  const { name, logPath, readyPattern, echoPattern } = options;
  writeFileSync(logPath, '');
  // In its own process group it receives one SIGINT; a second makes the Firebase CLI leave Java running.
  const child = spawn(options.command, options.args, {
    cwd: options.workingDirectory,
    env: { ...process.env, ...options.environment },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  onStop(() => stopServer(child));
  child.on('close', exitCode => {
    if (stopping) return;
    console.error(
      `${readFileSync(logPath, 'utf8').slice(-3000)}\n${name} exited with code ${exitCode}.`
    );
    void stopAndExit(1);
  });

  return new Promise(resolve => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => {
        appendFileSync(logPath, `${line}\n`);
        if (echoPattern?.test(line)) console.log(line);
        if (readyPattern.test(line)) resolve();
      });
    }
  });
}

/** Runs a program on this terminal and resolves with its exit code. */
export async function runProgram(
  command: string,
  args: string[],
  environment: Record<string, string>
): Promise<number> {
  const child = spawn(command, args, { env: { ...process.env, ...environment }, stdio: 'inherit' });
  onStop(() => void child.kill());
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}
