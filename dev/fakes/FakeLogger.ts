import type { Logger } from '../../src/services/ports';

export class FakeLogger implements Logger {
  readonly entries: { message: string; cause: unknown }[] = [];

  warn(message: string, cause?: unknown): void {
    this.entries.push({ message, cause });
  }
}
