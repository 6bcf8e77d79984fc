import { useContext } from 'react';

import { ReduceMotionContext } from '../providers/contexts';

export function useReduceMotion(): boolean {
  return useContext(ReduceMotionContext);
}
