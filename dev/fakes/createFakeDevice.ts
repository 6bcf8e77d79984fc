import initSqlJs from 'sql.js';

import { createDeviceState, type DeviceStateOptions } from './deviceState';
import { FakeDevice, type InteractivePorts } from './FakeDevice';
import { SqlJsDatabaseFile } from './SqlJsDatabaseFile';

export type { FakeDevice };

export interface FakeDeviceOptions extends DeviceStateOptions, InteractivePorts {
  /** The content of an existing database file. The default is an empty database. */
  databaseBytes?: Uint8Array;
}

/** Creates a device with an in-memory database. Node only: Metro cannot bundle this sql.js build. */
export async function createFakeDevice(options: FakeDeviceOptions = {}): Promise<FakeDevice> {
  const databaseFile = new SqlJsDatabaseFile(await initSqlJs(), options.databaseBytes);
  return new FakeDevice(createDeviceState(options), databaseFile, options);
}
