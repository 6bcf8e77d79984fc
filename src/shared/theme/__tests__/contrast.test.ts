import { darkTheme, lightTheme, type ColorName } from '..';

const SURFACES: ColorName[] = ['background', 'surface', 'surfaceRaised'];
const TINTS: ColorName[] = ['accentTint', 'successTint', 'warningTint', 'dangerTint'];
const HERO_GRADIENT: ColorName[] = ['heroStart', 'heroEnd'];

const TEXT_BACKGROUNDS: [text: ColorName, backgrounds: ColorName[]][] = [
  ['text', [...SURFACES, ...TINTS]],
  ['textSecondary', [...SURFACES, ...TINTS]],
  ['accent', [...SURFACES, ...TINTS]],
  ['success', [...SURFACES, 'successTint']],
  ['warning', [...SURFACES, 'warningTint']],
  ['danger', [...SURFACES, 'dangerTint']],
  ['onFill', ['accentFill', 'dangerFill', ...HERO_GRADIENT]],
  ['heroAccent', HERO_GRADIENT],
  ['heroTextSecondary', HERO_GRADIENT],
];

/** Returns the WCAG 2 relative luminance of `color`, which is formatted as `#RRGGBB`. */
function calculateLuminance(color: string): number {
  const readChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function calculateContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors }) => {
  it.each(TEXT_BACKGROUNDS)(
    'gives %s a contrast of at least 4.5 on its backgrounds',
    (text, backgrounds) => {
      const contrasts = backgrounds.map((background) =>
        calculateContrast(colors[text], colors[background]),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('gives the outline of an unchecked control a contrast of at least 3', () => {
    expect(calculateContrast(colors.controlBorder, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
