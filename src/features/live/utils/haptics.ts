import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Many tablets have no vibration motor. */
const ignoreAbsence = (): void => {};

export const confirmPress = (): void => void impactAsync(ImpactFeedbackStyle.Medium).catch(ignoreAbsence);

export const confirmSilence = (): void =>
  void notificationAsync(NotificationFeedbackType.Success).catch(ignoreAbsence);
