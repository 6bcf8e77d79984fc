import { useEffect, useState } from 'react';

import { useAppServices } from '../../../shared/hooks/useAppServices';

/** Returns null while the read is pending, after it failed, and without step history. */
export function useUsualDaySteps(): number | null {
  const services = useAppServices();
  const [usualDaySteps, setUsualDaySteps] = useState<number | null>(null);

  useEffect(() => {
    services.readUsualDaySteps().then(setUsualDaySteps, () => setUsualDaySteps(null));
  }, [services]);

  return usualDaySteps;
}
