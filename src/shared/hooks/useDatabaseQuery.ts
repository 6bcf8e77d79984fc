import { useReducer } from 'react';

import type { AppServices } from '../../services/appServices';
import { useAppServices } from './useAppServices';
import { useAppState } from './useAppState';

type QueryResult<Data> = { status: 'success'; data: Data } | { status: 'error'; retry: () => void };

/** Runs `query` on every render, and renders a focused screen again after each database write. */
export function useDatabaseQuery<Data>(query: (services: AppServices) => Data): QueryResult<Data> {
  const services = useAppServices();
  const [, retry] = useReducer((retryCount: number) => retryCount + 1, 0);
  useAppState((state) => state.dataVersion);

  try {
    return { status: 'success', data: query(services) };
  } catch {
    return { status: 'error', retry };
  }
}
