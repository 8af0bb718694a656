import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState, type ReactElement } from 'react';

import type { Recommendation } from '@/engine/session/recommendation';
import { watchWorkoutOf } from '@/services/companion/build-snapshot';
import { advisor, useApp } from '@/state/instance';
import { clockTime } from '@/wording/format';
import { SEND_FAILURE } from '@/wording/status-text';
import { platform } from '../shell/platform';
import { Button } from '../ui/Button';
import { Note } from '../ui/Note';
import { toast } from '../ui/Toasts';

async function send(): Promise<void> {
  const result = await advisor.sendToWatch();
  if (!result) return;
  const sent = result === 'scheduled';
  // Not every device has haptics, and the notice says the same.
  notificationAsync(sent ? NotificationFeedbackType.Success : NotificationFeedbackType.Error).catch(
    () => {},
  );
  if (sent) toast('success', platform.text.sent.title, platform.text.sent.text);
  else toast('danger', 'Not sent', SEND_FAILURE[result]);
}

async function remove(): Promise<void> {
  if (!(await advisor.takeOffWatch()))
    toast('danger', 'Not removed', 'The watch did not answer. Please try again.');
}

/** The button becomes its own confirmation. */
export function SendToWatch({ recommendation }: { recommendation: Recommendation }): ReactElement {
  const [busy, setBusy] = useState<'send' | 'remove' | null>(null);
  const zone = useApp((state) => state.zone);
  const { session, sentToWatchAt, staleOnWatch, done } = recommendation;
  const sendable = watchWorkoutOf(session) !== null;
  const run = (name: 'send' | 'remove', task: () => Promise<void>) => (): void => {
    setBusy(name);
    void task().finally(() => setBusy(null));
  };
  const look =
    sentToWatchAt === null
      ? ({
          variant: done.length > 0 ? 'secondary' : 'primary',
          icon: 'watch',
          label: staleOnWatch ? 'Send again to replace it' : 'Send to watch',
        } as const)
      : ({
          variant: 'success',
          icon: 'checkmark',
          label: `Sent ${clockTime(sentToWatchAt, zone)}`,
        } as const);
  return (
    <>
      {sendable && (
        <Button
          testID="send-to-watch"
          {...look}
          busy={busy === 'send'}
          onPress={run('send', send)}
        />
      )}
      {session.outline.kind === 'quality' && done.length === 0 && (
        <Note testID="no-send" icon="watch">
          No Send: zone alerts lag hard efforts.
        </Note>
      )}
      {sentToWatchAt !== null && <platform.SentDetails />}
      {staleOnWatch && (
        <>
          <Note testID="stale-on-watch" icon="watch">
            {platform.text.staleOnWatch}
          </Note>
          <Button
            testID="take-off-watch"
            variant={sendable ? 'link' : 'secondary'}
            label="Remove it"
            busy={busy === 'remove'}
            onPress={run('remove', remove)}
          />
        </>
      )}
    </>
  );
}
