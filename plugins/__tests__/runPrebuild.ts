import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const REPOSITORY_DIRECTORY = resolve(__dirname, '../..');
const PREBUILD_INPUTS = [
  'app.config.ts',
  'app.identifiers.json',
  'assets',
  'index.ts',
  'locales',
  'modules',
  'package.json',
  'plugins',
  'targets',
  'tsconfig.json',
];

const projectDirectories: string[] = [];

afterAll(() => {
  projectDirectories.forEach((directory) => rmSync(directory, { recursive: true }));
});

/**
 * Runs `expo prebuild` in a temporary copy of the project, and returns the directory that contains
 * the generated `ios` or `android` directory. The copy is deleted after the test file.
 */
export function runPrebuild(platform: 'ios' | 'android'): string {
  const projectDirectory = mkdtempSync(join(tmpdir(), 'stridejar-prebuild-'));
  projectDirectories.push(projectDirectory);

  for (const input of PREBUILD_INPUTS) {
    cpSync(join(REPOSITORY_DIRECTORY, input), join(projectDirectory, input), {
      recursive: true,
      verbatimSymlinks: true,
      filter: (path) => !/\/\.?build$/.test(path),
    });
  }
  symlinkSync(join(REPOSITORY_DIRECTORY, 'node_modules'), join(projectDirectory, 'node_modules'));

  execFileSync('node_modules/.bin/expo', ['prebuild', '--no-install', '--platform', platform], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  return projectDirectory;
}
