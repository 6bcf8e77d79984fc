import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Ignores a rejection, which means that the device has no haptic engine. */
export function playLightHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
