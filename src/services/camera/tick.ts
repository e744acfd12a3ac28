import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Tells the hand that a code was read. A phone without haptics just stays still. */
export function tick(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
}
