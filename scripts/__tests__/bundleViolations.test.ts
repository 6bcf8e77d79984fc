import { findBundleViolations } from '../bundleViolations';

it('accepts a bundle of exactly 4,500,000 bytes', () => {
  expect(findBundleViolations(4_500_000, ['/index.ts'])).toEqual([]);
});

it('rejects a bundle of 4,500,001 bytes', () => {
  expect(findBundleViolations(4_500_001, ['/index.ts'])).toEqual([
    'sizeBytes (4500001) exceeds 4500000',
  ]);
});

it("rejects a source in dev/, but not one in a library's dev directory", () => {
  const sources = ['/index.ts', '/dev/fakes/clock.ts', '/node_modules/library/dev/index.js'];

  expect(findBundleViolations(1000, sources)).toEqual([
    'sources include the development file /dev/fakes/clock.ts',
  ]);
});

it('rejects source paths that are not relative to the repository root', () => {
  expect(findBundleViolations(1000, ['/home/user/stridejar/index.ts'])).toEqual([
    'sources do not include /index.ts, so their path format is unknown',
  ]);
});
