import { randomUUID } from 'expo-crypto';

import type { CommonNativeModule } from '../../modules/stridejar-native/src/commonModule';
import type { PhonePlatform } from '../domain/platform';
import type { Ports } from '../services/ports';
import type { PlatformComponents } from '../shared/platformComponents';
import { readAppInfo } from './appInfo';
import { createAppLifecycle } from './appLifecycle';
import { createClock } from './clock';
import { getDeviceLocale } from './deviceLocale';
import { createFileExchange } from './fileExchange';
import { logger } from './logger';

export interface PlatformAdapters {
  ports: Ports;
  components: PlatformComponents;
}

type CommonPorts = Pick<
  Ports,
  | 'appInfo'
  | 'clock'
  | 'countdown'
  | 'files'
  | 'generateId'
  | 'getDeviceLocale'
  | 'lifecycle'
  | 'logger'
  | 'widget'
>;

/** Returns the ports whose implementation is the same on iOS and Android. */
export function createCommonPorts(
  platform: PhonePlatform,
  nativeModule: CommonNativeModule,
): CommonPorts {
  return {
    appInfo: readAppInfo(platform),
    clock: createClock(nativeModule),
    countdown: {
      show: (content) => nativeModule.showCountdown(JSON.stringify(content)),
      hide: () => nativeModule.hideCountdown(),
    },
    files: createFileExchange(),
    generateId: randomUUID,
    getDeviceLocale,
    lifecycle: createAppLifecycle(),
    logger,
    widget: { write: (snapshot) => nativeModule.writeWidgetSnapshot(JSON.stringify(snapshot)) },
  };
}
