import { AppState } from 'react-native';

import { MINUTE } from '@/engine/support/calendar';
import { reports } from '@/services/reports';
import { deviceNow } from './clock';
import { advisor } from './instance';

/**
 * While the app is on screen: refreshes now and on each return to the foreground, and reads the
 * clock on the minute, which is how midnight and the end of a subscription are noticed.
 */
export function keepCurrent(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function waitForNextMinute(): void {
    timer = setTimeout(
      () => {
        advisor.tick();
        waitForNextMinute();
      },
      MINUTE - (deviceNow() % MINUTE),
    );
  }
  waitForNextMinute();
  void advisor.refresh().then(() => reports.send('app-opened'));
  const foreground = AppState.addEventListener('change', (status) => {
    if (status === 'active') void advisor.refresh();
  });
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}
