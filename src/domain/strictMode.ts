import type { ExchangeRate } from './walkingRule';

export const CONFIRMATION_DELAY_MS = 30_000;

/** The changes that need a delayed confirmation in strict mode. */
export type RestrictedChange = 'removeApps' | 'loosenRule' | 'reset' | 'disableStrictMode';

export function earnsMorePerStep(nextRate: ExchangeRate, currentRate: ExchangeRate): boolean {
  return (
    nextRate.minutesPerUnit * currentRate.stepsPerUnit >
    currentRate.minutesPerUnit * nextRate.stepsPerUnit
  );
}

export function removesApps(nextTokens: string[], currentTokens: string[]): boolean {
  return currentTokens.some((token) => !nextTokens.includes(token));
}
