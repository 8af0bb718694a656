import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { safeParse } from 'valibot';

import { advisor, useApp, useGuidance } from '@/state/instance';
import { MaxHrSchema } from '@/storage/runner-schema';
import { palette, radii, size, space, tone, typography } from '@/theme';
import { whole } from '@/wording/format';
import { MAX_HR_BASIS } from '@/wording/workout-text';
import { saved } from '../shell/save';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';

const LABEL = 'Maximum heart rate';

/** It saves on leaving the field too, since the number pad has no return key. */
export function MaxHeartRate(): ReactElement {
  const maxHr = useApp((state) => state.runner.maxHr);
  const { max, basis } = useGuidance().day.heartRange;
  const [draft, setDraft] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);

  async function save(): Promise<void> {
    if (draft === null) return;
    const text = draft.trim();
    const parsed =
      text === '' ? null : safeParse(MaxHrSchema, /^\d+$/.test(text) ? Number(text) : text);
    if (parsed && !parsed.success)
      return setError(`Enter ${parsed.issues[0].message}, or leave it empty.`);
    if (await saved(advisor.setMaxHr(parsed && parsed.output))) setDraft(null);
  }

  return (
    <View style={layout.stackSm}>
      <AppText variant="strong">{LABEL}</AppText>
      <View style={layout.row}>
        <TextInput
          testID="max-hr"
          aria-label={`${LABEL}, in beats a minute`}
          aria-invalid={error !== null}
          inputMode="numeric"
          returnKeyType="done"
          keyboardAppearance="dark"
          maxFontSizeMultiplier={1.5}
          placeholder={basis === 'own' ? 'Estimate' : whole(max)}
          placeholderTextColor={palette.textMuted}
          value={draft ?? (maxHr === null ? '' : String(maxHr))}
          onChangeText={(text) => (setDraft(text), setError(null))}
          onBlur={save}
          style={[styles.input, error !== null && styles.invalid]}
        />
        <AppText style={layout.fill}>bpm</AppText>
        {draft !== null && (
          <Button testID="save-max-hr" variant="link" label="Save" onPress={save} />
        )}
      </View>
      {error ? (
        <AppText testID="max-hr-error" role="alert" color={tone.red.color}>
          {error}
        </AppText>
      ) : (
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
  input: {
    ...typography.figure,
    width: 96,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    color: palette.text,
    backgroundColor: palette.raised,
    borderWidth: 1.5,
    borderColor: palette.edgeStrong,
    borderRadius: radii.md,
  },
  invalid: { borderColor: palette.danger },
});
