import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError } from '../../domain/appError';
import type { LocalDate } from '../../domain/time';
import type { AppEvent } from '../appServices';
import type { AppState } from '../appState';
import type { Ports, SqlDatabase } from '../ports';
import { createSurfaceSync, type SurfaceSync } from '../projections/surfaceSync';
import { createInitialState } from '../projections/storedState';
import { createSerialQueue, type SerialQueue } from './serialQueue';

/** The dependencies and the in-memory state that all use cases share. */
export interface ServiceContext {
  readonly ports: Ports;
  readonly store: StoreApi<AppState>;
  readonly enqueue: SerialQueue;
  readonly surfaceSync: SurfaceSync;
  readonly eventListeners: Set<(event: AppEvent) => void>;
  /** Null unless the database is open and readable. */
  database: SqlDatabase | null;
  /** Work that began under an earlier value is discarded. */
  resetCount: number;
  /** The date of this process's last complete full health read. */
  lastFullReadDate: LocalDate | null;
  /** Resumes the use case that waits for a strict-mode confirmation. */
  resolveConfirmation: ((isApproved: boolean) => void) | null;
}

export function createServiceContext(ports: Ports): ServiceContext {
  const store = createStore<AppState>(() => createInitialState(ports));
  return {
    ports,
    store,
    enqueue: createSerialQueue(),
    surfaceSync: createSurfaceSync(ports, store.getState),
    eventListeners: new Set(),
    database: null,
    resetCount: 0,
    lastFullReadDate: null,
    resolveConfirmation: null,
  };
}

export function getDatabase({ database }: ServiceContext): SqlDatabase {
  if (database === null) throw new AppError('storage_failed', 'The database is not open');
  return database;
}

export function emitEvent(context: ServiceContext, event: AppEvent): void {
  for (const listener of context.eventListeners) listener(event);
}

/** Sets the values of `changes` whose content differs, so that an equal value causes no render. */
export function updateState({ store }: ServiceContext, changes: Partial<AppState>): void {
  const state = store.getState();
  const changedEntries = Object.entries(changes).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(state[key as keyof AppState]),
  );
  if (changedEntries.length > 0) store.setState(Object.fromEntries(changedEntries));
}

/** Awaits `task`, logs its failure, and returns whether it succeeded. */
export async function attemptTask(
  { ports }: ServiceContext,
  taskName: string,
  task: Promise<unknown>,
): Promise<boolean> {
  try {
    await task;
    return true;
  } catch (error) {
    ports.logger.warn(`${taskName} failed`, error);
    return false;
  }
}
