import type { PickedApps } from '../../domain/selection';
import { APP_CATEGORIES, type AppCategory, type InstalledApp } from '../../services/ports';

export interface AppSection {
  category: AppCategory;
  data: InstalledApp[];
}

const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeSearchText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').trim().toLowerCase();
}

/** Returns the `apps` whose name contains `query`, ignoring case and diacritics. */
export function filterApps(apps: InstalledApp[], query: string): InstalledApp[] {
  const normalizedQuery = normalizeSearchText(query);
  return apps.filter((app) => normalizeSearchText(app.name).includes(normalizedQuery));
}

export function sortAppsByName(apps: InstalledApp[], localeTag: string): InstalledApp[] {
  const collator = new Intl.Collator(localeTag);
  return [...apps].sort((left, right) => collator.compare(left.name, right.name));
}

/** Returns one section per non-empty category, in the order of `APP_CATEGORIES`. */
export function groupAppsByCategory(apps: InstalledApp[]): AppSection[] {
  return APP_CATEGORIES.map((category) => ({
    category,
    data: apps.filter((app) => app.category === category),
  })).filter((section) => section.data.length > 0);
}

/** Deselects `apps` if all of them are in `selectedTokens`, and otherwise selects all of them. */
export function toggleApps(selectedTokens: ReadonlySet<string>, apps: InstalledApp[]): Set<string> {
  const tokens = apps.map((app) => app.token);
  return tokens.every((token) => selectedTokens.has(token))
    ? new Set([...selectedTokens].filter((token) => !tokens.includes(token)))
    : new Set([...selectedTokens, ...tokens]);
}

/**
 * Builds the picker's result. Tokens of uninstalled apps are dropped, and a category counts when
 * all of its `installedApps` are selected.
 */
export function buildPickedApps(
  installedApps: InstalledApp[],
  selectedTokens: ReadonlySet<string>,
): PickedApps {
  const isSelected = (app: InstalledApp): boolean => selectedTokens.has(app.token);
  const appTokens = installedApps.filter(isSelected).map((app) => app.token);
  const selectedSections = groupAppsByCategory(installedApps).filter((section) =>
    section.data.every(isSelected),
  );
  return {
    selectionData: JSON.stringify(appTokens),
    appTokens,
    categoryCount: selectedSections.length,
  };
}
