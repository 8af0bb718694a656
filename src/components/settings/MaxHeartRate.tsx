import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { safeParse } from 'valibot';

import { advisor, useApp, useGuidance } from '@/state/instance';
import { MaxHrSchema } from '@/storage/runner-schema';
import { space, tone } from '@/theme';
import { whole } from '@/wording/format';
import { maxHrQuestion } from '@/wording/max-heart-rate-text';
import { MAX_HR_BASIS } from '@/wording/workout-text';
import { saved } from '../shell/save';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { NumberField } from '../ui/NumberField';

const LABEL = 'Maximum heart rate';

/** It saves on leaving the field too, since the number pad has no return key. */
export function MaxHeartRate(): ReactElement {
  const maxHr = useApp((state) => state.runner.maxHr);
  const guidance = useGuidance();
  const { max, basis } = guidance.day.heartRange;
  const [draft, setDraft] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const [doubted, setDoubted] = useState<number | null>(null);
  const question = doubted === null ? null : maxHrQuestion(doubted, guidance);

  // iOS has no live regions, so VoiceOver is told of what appears under the field.
  const objection = error ?? question;
  useEffect(() => {
    if (objection) AccessibilityInfo.announceForAccessibility(objection);
  }, [objection]);

  function edit(text: string | null): void {
    setDraft(text);
    setError(null);
    setDoubted(null);
  }

  async function store(value: number | null): Promise<void> {
    if (!(await saved(advisor.setMaxHr(value)))) return;
    edit(null);
    AccessibilityInfo.announceForAccessibility(
      `${LABEL} is now ${value === null ? 'estimated' : `${value} beats a minute`}.`,
    );
  }

  async function save(): Promise<void> {
    if (draft === null) return;
    const text = draft.trim();
    if (text === '') return store(null);
    const parsed = safeParse(MaxHrSchema, /^\d+$/.test(text) ? Number(text) : text);
    if (!parsed.success) return setError(`Enter ${parsed.issues[0].message}, or leave it empty.`);
    const value = parsed.output;
    if (value === maxHr || !maxHrQuestion(value, guidance)) return store(value);
    // The number pad would cover the answers.
    Keyboard.dismiss();
    setDoubted(value);
  }

  return (
    <View style={layout.stackSm}>
      <AppText variant="strong">{LABEL}</AppText>
      <View style={layout.row}>
        <NumberField
          testID="max-hr"
          aria-label={`${LABEL}, in beats a minute`}
          invalid={error !== null}
          placeholder={basis === 'own' ? 'Estimate' : whole(max)}
          value={draft ?? (maxHr === null ? '' : String(maxHr))}
          onChangeText={edit}
          onBlur={save}
          style={styles.input}
        />
        <AppText style={layout.fill}>bpm</AppText>
        {draft !== null && !question && (
          <Button testID="save-max-hr" variant="link" label="Save" onPress={save} />
        )}
      </View>
      {question && (
        <>
          <AppText testID="max-hr-question" role="alert" color={tone.amber.color}>
            {question}
          </AppText>
          <View style={[layout.wrap, styles.answers]}>
            <Button
              testID="confirm-max-hr"
              variant="link"
              label={`Yes, use ${doubted}`}
              onPress={() => store(doubted)}
            />
            <Button
              testID="cancel-max-hr"
              variant="link"
              label={`No, keep ${whole(max)}`}
              onPress={() => edit(null)}
            />
          </View>
        </>
      )}
      {error && (
        <AppText testID="max-hr-error" role="alert" color={tone.red.color}>
          {error}
        </AppText>
      )}
      {!objection && (
        <AppText testID="max-hr-basis" variant="small">
          {maxHr === null
            ? `${MAX_HR_BASIS[basis]}. It sets your zones and load.`
            : 'Your own figure. Empty the field to use the estimate.'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { width: 96 },
  answers: { columnGap: space.xl },
});
