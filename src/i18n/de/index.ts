import type { Strings } from '../en';
import type { StringContext } from '../stringContext';
import { createAppsStrings } from './apps';
import { createCommonStrings } from './common';
import { createErrorStrings } from './errors';
import { createNativeSurfaceStrings } from './nativeSurfaces';
import { createOnboardingStrings } from './onboarding';
import { createPermissionStrings } from './permissions';
import { createProgressStrings } from './progress';
import { createRuleStrings } from './rule';
import { createSessionStrings } from './session';
import { createSettingsStrings } from './settings';
import { createShareStrings } from './share';
import { createStrictModeStrings } from './strictMode';
import { createTodayStrings } from './today';
import { createUnitStrings } from './units';

export function createGermanStrings(context: StringContext): Strings {
  return {
    apps: createAppsStrings(context),
    common: createCommonStrings(context),
    errors: createErrorStrings(context),
    nativeSurfaces: createNativeSurfaceStrings(context),
    onboarding: createOnboardingStrings(context),
    permissions: createPermissionStrings(context),
    progress: createProgressStrings(context),
    rule: createRuleStrings(context),
    session: createSessionStrings(context),
    settings: createSettingsStrings(context),
    share: createShareStrings(context),
    strictMode: createStrictModeStrings(context),
    today: createTodayStrings(context),
    units: createUnitStrings(context),
  };
}
