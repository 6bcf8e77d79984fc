import appConfig from '../../app.config';
import { LANGUAGES } from '../../src/domain/settings';
import de from '../de.json';
import en from '../en.json';
import es from '../es.json';
import fr from '../fr.json';

it('registers a locale file for each language of the app', () => {
  expect(Object.keys(appConfig.locales ?? {}).sort()).toEqual([...LANGUAGES].sort());
});

it.each(Object.entries({ en, es, de, fr }))('has every usage description in %s', (_, locale) => {
  expect(locale.ios).toEqual({
    NSHealthShareUsageDescription: expect.stringMatching(/^Stridejar .+\.$/),
    NSHealthUpdateUsageDescription: expect.stringMatching(/^Stridejar .+\.$/),
    NSMotionUsageDescription: expect.stringMatching(/^Stridejar .+\.$/),
  });
});

it('repeats no description across keys or languages', () => {
  const descriptions = [en, es, de, fr].flatMap((locale) => Object.values(locale.ios));

  expect(new Set(descriptions).size).toBe(12);
});
