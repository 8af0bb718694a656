import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * iOS has no live regions. A control calls the function that this returns, and VoiceOver then says
 * the next `text`. A change that the control did not ask for stays silent.
 */
export function useAnnouncement(text: string): () => void {
  const asked = useRef(false);
  useEffect(() => {
    if (asked.current) AccessibilityInfo.announceForAccessibility(text);
    asked.current = false;
  }, [text]);
  return () => void (asked.current = true);
}
