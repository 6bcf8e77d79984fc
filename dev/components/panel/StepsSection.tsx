import type { ReactElement } from 'react';

import { getDateInterval, MS_PER_HOUR, type EpochMs } from '../../../src/domain/time';
import { sumSteps } from '../../fakes/stepSamples';
import { useDeviceFormatters, useSimulator } from '../../simulator/useSimulator';
import { ActionButtons } from './ActionButtons';
import { PanelSection } from './PanelSection';

export function StepsSection(): ReactElement {
  const simulator = useSimulator();
  const { formatNumber } = useDeviceFormatters();
  const { isWalking } = simulator;
  const { clock, health, state } = simulator.device;
  const today = getDateInterval(clock.getLocalDate(clock.getNow()), clock);
  const healthSteps = formatNumber(sumSteps(state.healthSamples, today));
  const motionSteps = formatNumber(sumSteps(state.motionSamples, today));

  function syncWatchSteps(steps: number, timestamp?: EpochMs): Promise<void> {
    health.addSample({ steps, timestamp });
    return health.deliverUpdate();
  }

  return (
    <PanelSection title="Steps" status={`Health ${healthSteps} · Motion ${motionSteps}`}>
      <ActionButtons
        actions={{
          '+100 steps': () => simulator.addSteps(100),
          '+500 steps': () => simulator.addSteps(500),
          '+2,000 steps': () => simulator.addSteps(2000),
          [isWalking ? 'Stop walking' : 'Keep walking']: () => simulator.setWalking(!isWalking),
          '+200 wheelchair pushes': () => {
            health.addWheelchairPushes(200);
            return health.deliverUpdate();
          },
          'Watch: +800 today': () => syncWatchSteps(800),
          'Watch: +1,500 yesterday': () => syncWatchSteps(1500, today.startAt - MS_PER_HOUR),
          'Lower today’s health total by 300': () => {
            health.lowerTotal(300);
            return health.deliverUpdate();
          },
        }}
      />
    </PanelSection>
  );
}
