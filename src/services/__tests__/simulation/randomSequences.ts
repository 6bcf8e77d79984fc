import fc from 'fast-check';

import type { PhonePlatform } from '../../../domain/platform';
import { runSequence } from './runner';
import { createSequenceArbitrary } from './sequenceArbitrary';

export const PLATFORMS: PhonePlatform[] = ['ios', 'android'];

/**
 * Runs the share of `platform` of SIMULATION_RUNS sequences, and rejects with the smallest one that
 * violates an invariant. iOS uses SIMULATION_SEED, and Android the next seed.
 */
export async function runRandomSequences(platform: PhonePlatform, defaultRunCount: number) {
  const runCount = Number(process.env.SIMULATION_RUNS ?? defaultRunCount);
  const seed = Number(process.env.SIMULATION_SEED ?? 1) + PLATFORMS.indexOf(platform);
  const summary = { seed, sequenceCount: 0, commandCount: 0, faultCount: 0 };

  const property = fc.asyncProperty(createSequenceArbitrary(platform), async (sequence) => {
    summary.faultCount += await runSequence(sequence);
    summary.commandCount += sequence.commands.length;
    summary.sequenceCount += 1;
  });
  await fc.assert(property, {
    seed,
    numRuns: Math.ceil(runCount / PLATFORMS.length),
    unbiased: true,
    includeErrorInReport: true,
  });
  return summary;
}
