import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { toast } from '../ui/Toasts';

/** Unofficial, but the switches for Health are there and not on the app's Settings page. */
const HEALTH_APP = 'x-apple-health://';

export function openSystemSettings(place: 'app' | 'health'): void {
  const name = place === 'app' ? 'Settings' : 'the Health app';
  if (Platform.OS === 'web')
    return toast('danger', 'Not in the preview', `On an iPhone this opens ${name}.`);
  (place === 'app' ? openSettings() : openURL(HEALTH_APP)).catch(() =>
    toast('danger', 'It did not open', `Please open ${name} from your Home Screen.`),
  );
}
