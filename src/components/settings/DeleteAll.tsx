import { useState, type ReactElement } from 'react';

import { advisor } from '@/state/instance';
import { palette } from '@/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconRow } from '../ui/IconRow';
import { closeSheet, openSheet } from '../ui/sheet';
import { toast } from '../ui/Toasts';
import { Touchable } from '../ui/Touchable';

function Confirm(): ReactElement {
  const [busy, setBusy] = useState(false);
  async function confirm(): Promise<void> {
    setBusy(true);
    const whole = await advisor.deleteAll();
    closeSheet();
    if (!whole)
      toast(
        'danger',
        'Not everything was deleted',
        'Part of it could not be reached. Please delete again from Settings.',
      );
  }
  return (
    <>
      <AppText>
        This removes your verdicts, check-ins, week, race and settings, from later backups too, and
        clears notifications, widgets and the watch. It cannot be undone. Apple Health is left as it
        is, and so is a subscription.
      </AppText>
      <Button
        testID="confirm-delete"
        variant="danger"
        icon="trash"
        label="Delete everything"
        busy={busy}
        onPress={confirm}
      />
      <Button
        testID="cancel-delete"
        variant="secondary"
        label="Keep my data"
        onPress={closeSheet}
      />
    </>
  );
}

export function DeleteAll(): ReactElement {
  return (
    <Touchable
      testID="delete-all"
      onPress={() =>
        openSheet({ title: 'Delete all data?', testID: 'delete-sheet', content: <Confirm /> })
      }
    >
      <IconRow
        icon="trash"
        color={palette.dangerText}
        title="Delete all data"
        text="Apple Health is left as it is."
      />
    </Touchable>
  );
}
