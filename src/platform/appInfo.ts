import Constants from 'expo-constants';
import { z } from 'zod/v3';

import type { PhonePlatform } from '../domain/platform';
import type { AppInfo } from '../services/ports';

const appConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ storeUrls: z.object({ ios: z.string(), android: z.string() }) }),
});

export function readAppInfo(platform: PhonePlatform): AppInfo {
  const { version, extra } = appConfigSchema.parse(Constants.expoConfig);
  return { platform, version, storeUrl: extra.storeUrls[platform] };
}
