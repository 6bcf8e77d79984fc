import { chromium } from '@playwright/test';

const CANVAS_SIZE = 1024;
const JAR_OUTLINE =
  'M392 296c0 54-96 58-96 164v268c0 62 44 104 104 104h224c60 0 104-42 104-104V460c0-106-96-110-96-164';
const JAR_FILL =
  'M340 506c56-40 114-30 172-4s116 32 172-10v234c0 38-24 62-62 62H402c-38 0-62-24-62-62z';

function drawFootprint(transform: string): string {
  return `<g transform="${transform}" fill="black">
    <path d="M0-74c24 0 36 28 36 54 0 18-6 28-9 42h-54c-3-14-9-24-9-42 0-26 12-54 36-54z"/>
    <path d="M-26 36h52v12a26 26 0 0 1-52 0z"/>
  </g>`;
}

/** Draws the jar in the centre of the canvas. At `scale` 1 it is 684 units high. */
function drawJar(scale: number, fillColor: string): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <mask id="footprints">
      <path d="${JAR_FILL}" fill="white"/>
      ${drawFootprint('translate(460 672) rotate(-10)')}
      ${drawFootprint('translate(566 630) rotate(10)')}
    </mask>
    <rect x="346" y="170" width="332" height="82" rx="30" fill="white"/>
    <path d="${JAR_OUTLINE}" fill="none" stroke="white" stroke-width="44" stroke-linecap="round"/>
    <path d="${JAR_FILL}" fill="${fillColor}" mask="url(#footprints)"/>
  </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `<linearGradient id="background" x2="0" y2="1">
    <stop stop-color="#1190B0"/><stop offset="1" stop-color="#0A566D"/>
  </linearGradient>
  <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#background)"/>`;
}

const FILL_COLOR = '#7FE6F7';
/** Keeps the jar inside the circle of 66/108 of the canvas that every Android launcher shows. */
const ADAPTIVE_SCALE = 0.68;

const ICONS = [
  { name: 'icon', sizePx: 1024, content: drawBackground(0) + drawJar(1.04, FILL_COLOR) },
  { name: 'splash-icon', sizePx: 512, content: drawBackground(230) + drawJar(1.04, FILL_COLOR) },
  { name: 'adaptive-icon', sizePx: 1024, content: drawJar(ADAPTIVE_SCALE, FILL_COLOR) },
  { name: 'monochrome-icon', sizePx: 1024, content: drawJar(ADAPTIVE_SCALE, 'white') },
  { name: 'notification-icon', sizePx: 96, content: drawJar(1.36, 'white') },
];

/** Without `chromiumPath`, Playwright uses its own Chromium. */
async function renderIcons(chromiumPath: string | undefined): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath });
  const page = await browser.newPage();
  for (const { name, sizePx, content } of ICONS) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<svg style="position: fixed; inset: 0" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${content}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons(process.argv[2]);
