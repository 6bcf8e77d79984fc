import type { Logger } from '../services/ports';

export const logger: Logger = {
  warn: (...values) => console.warn(...values),
};
