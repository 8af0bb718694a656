import type { ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import FlashMessage, { showMessage, type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, radii, duration, space, tone } from '@/theme';
import { layout } from './layout';
import { animationDuration } from './motion';
import { Note } from './Note';

const SHOWN_MS = 5000;

export function toast(kind: 'success' | 'danger', title: string, text: string): void {
  showMessage({
    type: kind,
    message: title,
    description: text,
    animationDuration: animationDuration(duration.enter),
  });
  AccessibilityInfo.announceForAccessibility(`${title}. ${text}`);
}

function Toast({ message }: MessageComponentProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const good = message.type === 'success';
  return (
    <View style={[layout.column, { padding: space.sm, paddingTop: top + space.sm }]}>
      <View testID="toast" role="alert" style={styles.background}>
        <Note
          icon={good ? 'checkmark-circle' : 'alert-circle'}
          tone={good ? tone.green : tone.red}
          title={message.message}
        >
          {message.description ?? ''}
        </Note>
      </View>
    </View>
  );
}

export function Toasts(): ReactElement {
  return (
    <FlashMessage
      position="top"
      duration={SHOWN_MS}
      animated={Platform.OS !== 'web'}
      MessageComponent={Toast}
    />
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: palette.card, borderRadius: radii.md },
});
