import type { AppCategory, InstalledApp } from '../../src/services/ports';

function createApp(name: string, category: AppCategory): InstalledApp {
  const token = `com.example.${name.toLowerCase().replaceAll(' ', '')}`;
  return { token, name, category, iconUri: null };
}

export const INSTALLED_APPS: InstalledApp[] = [
  createApp('Chatter', 'social'),
  createApp('Glimpse', 'social'),
  createApp('Huddle', 'social'),
  createApp('Clipstream', 'video'),
  createApp('Loops', 'video'),
  createApp('Movie Night', 'video'),
  createApp('Gem Quest', 'games'),
  createApp('Rocket Run', 'games'),
  createApp('Word Tiles', 'games'),
  createApp('Tunebox', 'audio'),
  createApp('Podwave', 'audio'),
  createApp('Moodboard', 'photos'),
  createApp('Daily Brief', 'news'),
  createApp('Scoreline', 'news'),
  createApp('Wayfinder', 'maps'),
  createApp('Postbox', 'productivity'),
  createApp('Bazaar', 'other'),
];
