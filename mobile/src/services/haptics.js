// Lets a verdict be felt.
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'

const FEEL = { green: NotificationFeedbackType.Success, amber: NotificationFeedbackType.Warning }

/** Vibrates for a tone, on a phone that can. */
export function feel(tone) {
  notificationAsync(FEEL[tone] ?? NotificationFeedbackType.Error).catch(() => {})
}
