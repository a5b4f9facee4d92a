import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { pick } from 'es-toolkit';
import type { BuildOptions } from 'esbuild';

import packageJson from '@/package.json';

const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions', 'sharp'] as const;

/** Writes the `package.json` that a functions directory needs, and returns its esbuild options. */
export async function prepareFunctionsBundle(
  entryPath: string,
  outputDirectory: string
): Promise<BuildOptions> {
  const manifest = {
    name: 'outpaw-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: pick(packageJson.dependencies, EXTERNAL_PACKAGES),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  return {
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES],
  };
}
