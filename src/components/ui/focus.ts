import { AccessibilityInfo, type Text } from 'react-native';

/** Moves VoiceOver to a text. */
export function focusOn(text: Text): void {
  AccessibilityInfo.sendAccessibilityEvent(text, 'focus');
}
