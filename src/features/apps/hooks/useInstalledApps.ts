import { useEffect, useState } from 'react';

import type { InstalledApp } from '../../../services/ports';

type LoadState =
  { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; apps: InstalledApp[] };

interface InstalledAppsQuery {
  loadState: LoadState;
  retryLoad: () => void;
}

export function useInstalledApps(loadApps: () => Promise<InstalledApp[]>): InstalledAppsQuery {
  const [loadState, setLoadState] = useState<LoadState>({ status: 'loading' });
  const isLoading = loadState.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    loadApps().then(
      (apps) => setLoadState({ status: 'loaded', apps }),
      () => setLoadState({ status: 'failed' }),
    );
  }, [isLoading, loadApps]);

  return { loadState, retryLoad: () => setLoadState({ status: 'loading' }) };
}
