import { Platform } from 'react-native';

import type { InstalledApp } from '../../src/services/ports';
import { INSTALLED_APPS } from '../fakes/installedApps';

/** Each path is an outline on a 24 × 24 grid. */
const ICONS: Record<string, [color: string, path: string]> = {
  Chatter: ['#2F80ED', 'M4 5h16v11H11l-4 4v-4H4z'],
  Glimpse: ['#D6337F', 'M2 12q10-13 20 0-10 13-20 0zM12 10a2 2 0 1 0 .01 0'],
  Huddle: ['#6C4BD8', 'M10 4 8 20M16 4l-2 16M5 9h15M4 15h15'],
  Clipstream: ['#E03131', 'M8 5v14l11-7z'],
  Loops: ['#343A40', 'M12 12c-11-12-11 12 0 0s11 12 0 0'],
  'Movie Night': ['#9C2542', 'M4 5h16v14H4zM8 5v14M16 5v14M4 12h4M16 12h4'],
  'Gem Quest': ['#AE3EC9', 'M7 5h10l4 5-9 10-9-10zM3 10h18'],
  'Rocket Run': ['#E8590C', 'M12 3q6 5 3 13H9Q6 8 12 3zM9 14l-3 5M15 14l3 5M12 19v2'],
  'Word Tiles': ['#2F9E44', 'M4 6l4 12 4-10 4 10 4-12'],
  Tunebox: ['#0CA678', 'M12 17V4l6 3M9 14a3 3 0 1 0 .01 0'],
  Podwave: ['#7048E8', 'M4 10v4M8 7v10M12 4v16M16 8v8M20 11v2'],
  Moodboard: ['#E64980', 'M4 5h16v14H4zM4 17l6-7 4 5 2-2 4 4'],
  'Daily Brief': ['#495057', 'M5 4h14v16H5zM9 8h6M9 12h6M9 16h3'],
  Scoreline: ['#1864AB', 'M7 4h10v6a5 5 0 0 1-10 0zM12 15v5M8 20h8'],
  Wayfinder: ['#5C940D', 'M12 3l7 17-7-4-7 4z'],
  Postbox: ['#1C7ED6', 'M3 6h18v12H3zM3 7l9 6 9-6'],
  Bazaar: ['#E67700', 'M5 8h14l1 12H4zM9 11V7a3 3 0 0 1 6 0v4'],
};

function createIconUri(appName: string): string | null {
  const icon = ICONS[appName];
  // Image decodes SVG only in a browser.
  if (icon === undefined || Platform.OS !== 'web') return null;
  const [color, path] = icon;
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="-7 -7 38 38">' +
    `<rect x="-7" y="-7" width="38" height="38" fill="${color}"/>` +
    `<path d="${path}" fill="none" stroke="#fff" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>` +
    '</svg>';
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export const PREVIEW_APPS: InstalledApp[] = INSTALLED_APPS.map((app) => ({
  ...app,
  iconUri: createIconUri(app.name),
}));

export function findPreviewApp(token: string | undefined): InstalledApp | undefined {
  return PREVIEW_APPS.find((app) => app.token === token);
}
