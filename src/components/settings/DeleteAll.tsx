import { useState, type ReactElement } from 'react';

import { advisor } from '@/state/instance';
import { palette } from '@/theme';
import { Button } from '../ui/Button';
import { IconRow } from '../ui/IconRow';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';
import { toast } from '../ui/Toasts';
import { AppText } from '../ui/AppText';

export function DeleteAll(): ReactElement {
  const [step, setStep] = useState<'idle' | 'asking' | 'deleting'>('idle');

  async function confirm(): Promise<void> {
    setStep('deleting');
    const whole = await advisor.deleteAll();
    setStep('idle');
    if (!whole)
      toast(
        'danger',
        'Not everything was deleted',
        'Part of it could not be reached. Please delete again from Settings.',
      );
  }

  return (
    <>
      <Touchable testID="delete-all" onPress={() => setStep('asking')}>
        <IconRow
          icon="trash"
          color={palette.dangerText}
          title="Delete all data"
          text="Apple Health is left as it is."
        />
      </Touchable>
      {step !== 'idle' && (
        <Sheet testID="delete-sheet" title="Delete all data?" onClose={() => setStep('idle')}>
          <AppText>
            This removes your verdicts, check-ins and settings, and clears notifications, widgets
            and the watch. It cannot be undone. Apple Health is left as it is, and a purchase can be
            restored.
          </AppText>
          <Button
            testID="confirm-delete"
            variant="danger"
            icon="trash"
            label="Delete everything"
            busy={step === 'deleting'}
            onPress={confirm}
          />
          <Button
            testID="cancel-delete"
            variant="secondary"
            label="Keep my data"
            onPress={() => setStep('idle')}
          />
        </Sheet>
      )}
    </>
  );
}
