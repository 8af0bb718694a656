import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Recommendation } from '@/engine/guidance';
import { watchWorkoutOf } from '@/services/companion/build-snapshot';
import { advisor, useApp } from '@/state/instance';
import { clockTime } from '@/wording/format';
import { SEND_FAILURE, workoutText } from '@/wording/status-text';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Note } from '../ui/Note';
import { toast } from '../ui/Toasts';

function buzz(kind: NotificationFeedbackType): void {
  // Not every device has haptics, and the notice says the same.
  notificationAsync(kind).catch(() => {});
}

async function takeOffWatch(): Promise<void> {
  if (!(await advisor.takeOffWatch()))
    toast('danger', 'Not removed', 'The watch did not answer. Please try again.');
}

/** The button becomes its own confirmation. */
export function SendToWatch({
  recommendation,
  secondary,
}: {
  recommendation: Recommendation;
  secondary: boolean;
}): ReactElement | null {
  const [busy, setBusy] = useState(false);
  const zone = useApp((state) => state.zone);
  const preview = useApp((state) => state.profile?.kind !== 'apple-health');
  const { sentToWatchAt, staleOnWatch } = recommendation;
  const workout = watchWorkoutOf(recommendation.session);

  async function send(): Promise<void> {
    setBusy(true);
    const result = await advisor.sendToWatch();
    setBusy(false);
    buzz('sent' in result ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
    if ('failure' in result) toast('danger', 'Not sent', SEND_FAILURE[result.failure]);
    else if (preview)
      toast('success', 'No watch is attached', 'The card shows what an iPhone would send.');
    else toast('success', 'Sent to your watch', 'Look for it at the top of the Workout app.');
  }

  if (!workout && !staleOnWatch) return null;
  return (
    <View style={layout.stackSm}>
      {staleOnWatch && (
        <Note testID="stale-on-watch" icon="watch">
          Your watch still has the session that you sent earlier.
        </Note>
      )}
      {!workout ? (
        <Button
          testID="take-off-watch"
          variant="secondary"
          label="Remove it from the watch"
          onPress={takeOffWatch}
        />
      ) : sentToWatchAt === null ? (
        <Button
          testID="send-to-watch"
          variant={secondary ? 'secondary' : 'primary'}
          icon="watch"
          busy={busy}
          label={staleOnWatch ? 'Send again to replace it' : 'Send to watch'}
          onPress={send}
        />
      ) : (
        <Button
          testID="send-to-watch"
          variant="success"
          icon="checkmark"
          busy={busy}
          label={`Sent ${clockTime(sentToWatchAt, zone)}`}
          onPress={send}
        />
      )}
      {workout && preview && sentToWatchAt !== null && (
        <Note
          testID="would-send"
          icon="information-circle"
        >{`This preview has no watch attached. An iPhone would send this. ${workoutText(workout)}`}</Note>
      )}
    </View>
  );
}
