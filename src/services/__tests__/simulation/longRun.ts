import { fork } from 'node:child_process';

import type { PhonePlatform } from '../../../domain/platform';
import { sweepAllCalls } from './faultSweep';
import { PLATFORMS, runRandomSequences } from './randomSequences';

const LONG_RUN_COUNT = 20_000;

async function simulatePlatform(platform: PhonePlatform) {
  const sweepSequenceCount = await sweepAllCalls(platform);
  const summary = await runRandomSequences(platform, LONG_RUN_COUNT);
  console.log(`${platform}: no invariant was violated`, { ...summary, sweepSequenceCount });
}

function forkPlatformProcesses() {
  for (const platform of PLATFORMS) {
    fork(__filename, [platform]).on('exit', (exitCode) => {
      if (exitCode !== 0) process.exitCode = 1;
    });
  }
}

const requestedPlatform = PLATFORMS.find((platform) => platform === process.argv[2]);
if (requestedPlatform === undefined) forkPlatformProcesses();
else void simulatePlatform(requestedPlatform);
