import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Explanation } from '@/wording/status-text';
import { EmptyState } from '../ui/EmptyState';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';

/** A whole screen for when the app cannot go on, with a way to try again. */
export function ErrorScreen({
  onRetry,
  ...explanation
}: Explanation & { onRetry(): void }): ReactElement {
  return (
    <Screen testID="halted" title="HR Advisor">
      <View style={styles.middle}>
        <EmptyState icon="alert-circle" {...explanation}>
          <Button testID="try-again" label="Try again" onPress={onRetry} />
        </EmptyState>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center' } });
