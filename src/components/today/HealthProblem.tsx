import type { ReactElement } from 'react';
import { View } from 'react-native';

import { advisor } from '@/state/instance';
import type { AppState } from '@/state/app-state';
import { ACCESS_STEPS, HEALTH_PROBLEM, SETTINGS_ROUTE } from '@/wording/status-text';
import { EmptyState } from '../ui/EmptyState';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { openSystemSettings } from '../shell/system-settings';
import { Card } from '../ui/Card';
import { AppText } from '../ui/AppText';

export function HealthProblem({
  problem,
}: {
  problem: NonNullable<AppState['problem']>;
}): ReactElement {
  const needsAccess = problem === 'empty';
  return (
    <Card testID={needsAccess ? 'access-needed' : 'health-problem'}>
      <EmptyState
        icon={needsAccess ? 'heart' : problem === 'locked' ? 'lock-closed' : 'cloud-offline'}
        {...HEALTH_PROBLEM[problem]}
      >
        {needsAccess && (
          <>
            <View style={[layout.inset, layout.stackSm]}>
              {ACCESS_STEPS.map((step, index) => (
                <View key={step} accessible style={layout.row}>
                  <AppText variant="figure">{index + 1}</AppText>
                  <AppText style={layout.fill}>{step}</AppText>
                </View>
              ))}
            </View>
            <Button
              testID="open-health"
              icon="heart"
              label="Open Health"
              onPress={() => openSystemSettings('health')}
            />
            <AppText variant="small" style={layout.centreText}>
              {SETTINGS_ROUTE}
            </AppText>
            <Button
              testID="open-settings"
              variant="secondary"
              icon="settings"
              label="Open Settings"
              onPress={() => openSystemSettings('app')}
            />
          </>
        )}
        <Button
          testID="try-again"
          variant={needsAccess ? 'link' : 'primary'}
          label="Try again"
          onPress={advisor.connectHealth}
        />
      </EmptyState>
    </Card>
  );
}
