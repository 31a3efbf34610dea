import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export interface Haptics {
  /** Confirms a save or a status change. */
  playConfirmation: () => void;
}

export const nativeHaptics: Haptics = {
  playConfirmation: () => void impactAsync(ImpactFeedbackStyle.Light),
};
