import { createI18n, type I18n } from '../../i18n/createI18n';
import type { AppLocale } from '../../i18n/locale';
import type { AppState } from '../appState';
import { createSerialQueue } from '../core/serialQueue';
import type { Ports } from '../ports';
import { createReminderSchedule, listReminders } from './reminders';
import {
  createBlockScreenContent,
  createCountdownContent,
  createWidgetContent,
} from './surfaceContent';

type SurfaceName = 'widget' | 'blockScreen' | 'countdown' | 'reminders';

/** Keeps the widget, the block screen, the countdown and the reminders equal to the store. */
export interface SurfaceSync {
  /** Never rejects: a failed write is logged and retried by the next call. */
  writeChangedSurfaces: () => Promise<void>;
  /** Makes the next call write every surface, since the system can drop any of them. */
  invalidateSurfaces: () => void;
}

export function createSurfaceSync(ports: Ports, getState: () => AppState): SurfaceSync {
  const { clock } = ports;
  // A queue separate from the mutation queue, so that a slow write delays no transaction.
  const enqueue = createSerialQueue();
  const writtenInputs = new Map<SurfaceName, string>();
  const i18nByLocale = new WeakMap<AppLocale, I18n>();

  function getI18n(locale: AppLocale): I18n {
    const i18n = i18nByLocale.get(locale) ?? createI18n(locale, ports.appInfo.platform);
    i18nByLocale.set(locale, i18n);
    return i18n;
  }

  async function writeIfChanged(
    name: SurfaceName,
    input: unknown,
    write: () => Promise<void>,
  ): Promise<void> {
    const inputJson = JSON.stringify(input);
    if (writtenInputs.get(name) === inputJson) return;
    try {
      await write();
      writtenInputs.set(name, inputJson);
    } catch (error) {
      writtenInputs.delete(name);
      ports.logger.warn(`Writing the ${name} surface failed`, error);
    }
  }

  async function writeSurfaces(): Promise<void> {
    const state = getState();
    if (state.databaseStatus !== 'ready') return;
    const { activeSession, locale, permissions } = state;
    const i18n = getI18n(locale);

    const widget = createWidgetContent(state, i18n);
    await writeIfChanged('widget', widget, () =>
      ports.widget.write({ ...widget, savedAt: clock.getNow() }),
    );

    const blockScreen = createBlockScreenContent(state, i18n);
    await writeIfChanged('blockScreen', blockScreen, () =>
      ports.screenTime.setBlockScreenContent(blockScreen),
    );

    await writeIfChanged('countdown', [activeSession, locale, permissions.notifications], () =>
      activeSession === null
        ? ports.countdown.hide()
        : ports.countdown.show(createCountdownContent(activeSession, clock, i18n)),
    );

    const schedule = createReminderSchedule(state, i18n);
    await writeIfChanged('reminders', schedule, () =>
      ports.reminders.replaceAll(schedule === null ? [] : listReminders(schedule, clock)),
    );
  }

  return {
    writeChangedSurfaces: () => enqueue(writeSurfaces),
    invalidateSurfaces: () => writtenInputs.clear(),
  };
}
