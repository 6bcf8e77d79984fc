import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';

interface CatalogEntry {
  localizations: Record<string, { stringSet?: { values: string[] } }>;
}

const REPOSITORY_DIRECTORY = resolve(__dirname, '../..');
const PHRASE_CATALOG = 'plugins/appIntents/AppShortcuts.xcstrings';

function readCatalog(path: string): Record<string, CatalogEntry> {
  return JSON.parse(readFileSync(join(REPOSITORY_DIRECTORY, path), 'utf8')).strings;
}

/** Returns the distinct capitalized string literals of the Swift files, as catalog keys. */
function findUserText(directory: string): string[] {
  const source = readdirSync(join(REPOSITORY_DIRECTORY, directory))
    .filter((fileName) => fileName.endsWith('.swift'))
    .map((fileName) => readFileSync(join(REPOSITORY_DIRECTORY, directory, fileName), 'utf8'))
    .join('\n')
    .replaceAll('\\(.applicationName)', '${applicationName}');
  return [...new Set(source.match(/(?<=")[A-Z][^"\n]*(?=")/g))].sort();
}

describe.each([
  { paths: ['targets/widget/Localizable.xcstrings'] },
  { paths: ['plugins/appIntents/Localizable.xcstrings', PHRASE_CATALOG] },
] as const)('$paths', ({ paths }) => {
  const entries = paths.flatMap((path) => Object.entries(readCatalog(path)));

  it('has one key for each text in the Swift sources', () => {
    expect(entries.map(([key]) => key).sort()).toEqual(findUserText(dirname(paths[0])));
  });

  it.each(entries)('has "%s" in four languages', (_key, { localizations }) => {
    expect(Object.keys(localizations).sort()).toEqual(['de', 'en', 'es', 'fr']);
  });
});

it('names the app in every phrase, as App Shortcuts require', () => {
  const phrases = Object.values(readCatalog(PHRASE_CATALOG))
    .flatMap(({ localizations }) => Object.values(localizations))
    .flatMap(({ stringSet }) => stringSet?.values);

  expect(phrases).toEqual(Array(12).fill(expect.stringContaining('${applicationName}')));
});
