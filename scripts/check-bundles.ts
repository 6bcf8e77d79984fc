import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { findBundleViolations } from './bundleViolations';

const PLATFORMS = ['ios', 'android'];

function exportBundles(outputDirectory: string, options: string[] = []): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformOptions, '--output-dir', outputDirectory, ...options],
    { env: { ...process.env, EXPO_OFFLINE: '1' }, stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

function findBundleFile(outputDirectory: string, platform: string, extension: string): string {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  const [fileName, ...otherFileNames] = readdirSync(directory).filter((name) =>
    name.endsWith(extension),
  );
  if (fileName === undefined || otherFileNames.length > 0) {
    throw new Error(`Expected exactly one ${extension} file in ${directory}`);
  }
  return join(directory, fileName);
}

function checkBundles(temporaryDirectory: string): void {
  // Exporting source maps changes the bytecode, so the sizes come from a separate export.
  const plainDirectory = join(temporaryDirectory, 'plain');
  const sourceMapDirectory = join(temporaryDirectory, 'source-maps');
  exportBundles(plainDirectory);
  exportBundles(sourceMapDirectory, ['--source-maps']);

  for (const platform of PLATFORMS) {
    const sizeBytes = statSync(findBundleFile(plainDirectory, platform, '.hbc')).size;
    const sourceMap = readFileSync(findBundleFile(sourceMapDirectory, platform, '.map'), 'utf8');
    const { sources } = JSON.parse(sourceMap) as { sources: string[] };

    console.log(`${platform}: ${sizeBytes.toLocaleString('en')} bytes, ${sources.length} modules`);
    for (const violation of findBundleViolations(sizeBytes, sources)) {
      console.error(`${platform}: ${violation}`);
      process.exitCode = 1;
    }
  }
}

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'stridejar-export-'));
try {
  checkBundles(temporaryDirectory);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
