import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Explanation } from '@/wording/status-text';
import { Blank } from '../ui/EmptyState';
import { Button } from '../ui/Button';
import { Page } from '../ui/Screen';

/** A whole screen for when the app cannot go on, with a way to try again. */
export function Halted({
  onRetry,
  ...explanation
}: Explanation & { onRetry(): void }): ReactElement {
  return (
    <Page testID="halted" title="HR Advisor">
      <View style={styles.middle}>
        <Blank icon="alert-circle" {...explanation}>
          <Button testID="try-again" label="Try again" onPress={onRetry} />
        </Blank>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center' } });
