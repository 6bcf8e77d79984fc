import { useEffect, useState, type ReactElement } from 'react';

import { androidModule } from '../../../modules/stridejar-native/src/androidModule';
import type { InstalledApp } from '../../services/ports';
import { AppIdentity } from '../../shared/components/AppIdentity';
import { useI18n } from '../../shared/hooks/useI18n';
import type { AppLabelProps } from '../../shared/platformComponents';
import { logger } from '../logger';

interface AppLookup {
  appToken: string;
  /** Null if the app is not installed or the lookup failed. */
  app: InstalledApp | null;
}

async function lookUpApp(appToken: string): Promise<AppLookup> {
  try {
    return { appToken, app: await androidModule.findInstalledApp(appToken) };
  } catch (error) {
    logger.warn('findInstalledApp failed', error);
    return { appToken, app: null };
  }
}

export function AppLabel({ appToken }: AppLabelProps): ReactElement {
  const { strings } = useI18n();
  const [lookup, setLookup] = useState<AppLookup | null>(null);

  useEffect(() => {
    let isCancelled = false;
    void lookUpApp(appToken).then((result) => {
      if (!isCancelled) setLookup(result);
    });
    return () => {
      isCancelled = true;
    };
  }, [appToken]);

  if (lookup?.appToken !== appToken) return <AppIdentity name="" iconUri={null} />;
  return (
    <AppIdentity
      name={lookup.app?.name ?? strings.common.unknownApp}
      iconUri={lookup.app?.iconUri ?? null}
    />
  );
}
