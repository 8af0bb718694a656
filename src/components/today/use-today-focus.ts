import { useFocusEffect } from 'expo-router';

import { advisor } from '@/state/instance';

function whileFocused(): () => void {
  advisor.focusToday(true);
  return () => advisor.focusToday(false);
}

/** A session counts as seen only while no other tab or screen is in front of Today. */
export function useTodayFocus(): void {
  useFocusEffect(whileFocused);
}
