import { useEffect, useState } from 'react';

import type { InstalledApp } from '../../../services/ports';
import { useAppState } from '../../../shared/hooks/useAppState';
import { sortAppsByName } from '../appSections';

type LoadState =
  { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; apps: InstalledApp[] };

interface InstalledAppsQuery {
  loadState: LoadState;
  retryLoad: () => void;
}

/** Calls `loadApps` on mount and on `retryLoad`, and sorts its result by name. */
export function useInstalledApps(loadApps: () => Promise<InstalledApp[]>): InstalledAppsQuery {
  const localeTag = useAppState((state) => state.locale.localeTag);
  const [loadState, setLoadState] = useState<LoadState>({ status: 'loading' });
  const isLoading = loadState.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    loadApps().then(
      (apps) => setLoadState({ status: 'loaded', apps: sortAppsByName(apps, localeTag) }),
      () => setLoadState({ status: 'failed' }),
    );
  }, [isLoading, loadApps, localeTag]);

  return { loadState, retryLoad: () => setLoadState({ status: 'loading' }) };
}
