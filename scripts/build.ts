// npm run build [-- app | functions]: builds the release bundles and checks what they contain.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { prepareFunctionsBundle } from './functions-bundle';

const APP_OUTPUT_DIRECTORY = 'dist';
const MAX_HERMES_BUNDLE_BYTES = 10_000_000;

function assertNoDevSources(bundleName: string, sourcePaths: string[]): void {
  const devPaths = sourcePaths.filter(sourcePath =>
    /^\/?(dev|tests|benchmarks)\//.test(sourcePath)
  );
  if (devPaths.length > 0) {
    throw new Error(`${bundleName} contains development code: ${devPaths.join(', ')}`);
  }
}

async function buildFunctions(): Promise<void> {
  const options = await prepareFunctionsBundle('functions/src/index.ts', 'functions/dist');
  const { metafile } = await build({ ...options, metafile: true });
  assertNoDevSources('The functions bundle', Object.keys(metafile.inputs));
  console.log(`${options.outfile}: built`);
}

function checkAppBundle(bundlePath: string): void {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assertNoDevSources(bundlePath, sources);
  const { size } = statSync(bundlePath);
  console.log(`${bundlePath}: ${(size / 1e6).toFixed(2)} MB`);
  if (size > MAX_HERMES_BUNDLE_BYTES) {
    throw new Error(`${bundlePath} has ${size} bytes, above ${MAX_HERMES_BUNDLE_BYTES}`);
  }
}

function buildApp(): void {
  const platformArgs = ['--platform', 'ios', '--platform', 'android'];
  execFileSync(
    'expo',
    ['export', ...platformArgs, '--source-maps', 'external', '--output-dir', APP_OUTPUT_DIRECTORY],
    {
      stdio: 'inherit',
    }
  );
  readdirSync(APP_OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(filePath => filePath.endsWith('.hbc'))
    .forEach(filePath => checkAppBundle(path.join(APP_OUTPUT_DIRECTORY, filePath)));
}

async function main(): Promise<void> {
  const [target] = process.argv.slice(2);
  if (target !== 'app') await buildFunctions();
  if (target !== 'functions') buildApp();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
