import { Platform } from 'react-native';

import { createBrowserHost } from '../host/createBrowserHost';
import { createExpoGoHost } from '../host/createExpoGoHost';
import { Simulator } from './Simulator';

declare global {
  /** Gives the browser console and browser scripts access to the simulator. */
  var simulator: Simulator;
}

export async function startSimulator(): Promise<Simulator> {
  const host = Platform.OS === 'web' ? await createBrowserHost() : createExpoGoHost();
  const simulator = new Simulator(host);
  await simulator.start();
  globalThis.simulator = simulator;
  return simulator;
}
