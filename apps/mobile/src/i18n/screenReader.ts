import { AccessibilityInfo } from 'react-native';

/** A phone has no page to mark: each text carries its own `accessibilityLanguage`. */
export function declareLanguage(_language: string, _appName: string): void {}

export function announce(message: string): void {
  // Without the queue, VoiceOver drops an announcement when the next one comes.
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

export function isScreenReaderOn(): Promise<boolean> {
  return AccessibilityInfo.isScreenReaderEnabled();
}
