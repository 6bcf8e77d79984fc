const MAX_BUNDLE_BYTES = 4_500_000;
const ENTRY_POINT = '/index.ts';

/** `sources` are the paths of a source map, in which `/` is the repository root. */
export function findBundleViolations(sizeBytes: number, sources: string[]): string[] {
  const violations = sources
    .filter((source) => source.startsWith('/dev/'))
    .map((source) => `sources include the development file ${source}`);
  if (!sources.includes(ENTRY_POINT)) {
    violations.push(`sources do not include ${ENTRY_POINT}, so their path format is unknown`);
  }
  if (sizeBytes > MAX_BUNDLE_BYTES) {
    violations.push(`sizeBytes (${sizeBytes}) exceeds ${MAX_BUNDLE_BYTES}`);
  }
  return violations;
}
