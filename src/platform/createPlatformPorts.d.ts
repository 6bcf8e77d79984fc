import type { GuardDialogs } from '../services/ports';
import type { PlatformAdapters } from './commonPorts';

/** Metro resolves this module to `createPlatformPorts.ios.ts` or `createPlatformPorts.android.ts`. */
export function createPlatformPorts(dialogs: GuardDialogs): PlatformAdapters;
