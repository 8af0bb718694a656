import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, tone, typography } from '@/theme';
import { Note } from '../ui/Note';

interface Props {
  testID: string;
  warns: boolean;
  children: string;
}

/** What the rules make of the picked session. It keeps three lines' room, so the sheet stays still under a thumb. */
export function PickerNote({ warns, ...rest }: Props): ReactElement {
  return (
    <View style={styles.room}>
      <Note
        icon={warns ? 'alert-circle' : 'information-circle'}
        tone={warns ? tone.amber : tone.grey}
        {...rest}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { minHeight: 3 * typography.body.lineHeight + 2 * space.md, justifyContent: 'center' },
});
