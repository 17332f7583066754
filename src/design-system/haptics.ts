import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** `light`: a toggle or swipe threshold. `medium`: a confirmation. `success`, `error`: a result. */
export function triggerHaptic(effect: keyof typeof HAPTIC_EFFECTS) {
  // A device without a haptic engine rejects the call, which must not fail the user's action.
  Promise.resolve(HAPTIC_EFFECTS[effect]()).catch(() => undefined);
}
