import type { ReactElement } from 'react';
import { View } from 'react-native';

import { advisor } from '@/state/instance';
import type { AppState } from '@/state/app-state';
import { ACCESS_STEPS, HEALTH_PROBLEM } from '@/wording/status-text';
import { Blank } from '../ui/EmptyState';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { openSystemSettings } from '../shell/system-settings';
import { Panel } from '../ui/Card';
import { Words } from '../ui/AppText';

export function HealthProblem({
  problem,
}: {
  problem: NonNullable<AppState['problem']>;
}): ReactElement {
  const needsAccess = problem === 'empty';
  return (
    <Panel testID={needsAccess ? 'access-needed' : 'health-problem'}>
      <Blank
        icon={needsAccess ? 'heart' : problem === 'locked' ? 'lock-closed' : 'cloud-offline'}
        {...HEALTH_PROBLEM[problem]}
      >
        {needsAccess && (
          <>
            <View style={[layout.sunk, layout.stack]}>
              {ACCESS_STEPS.map((step, index) => (
                <View key={step} accessible style={layout.row}>
                  <Words kind="figure">{index + 1}</Words>
                  <Words style={layout.fill}>{step}</Words>
                </View>
              ))}
            </View>
            <Button
              testID="open-settings"
              icon="settings"
              label="Open Settings"
              onPress={() => openSystemSettings('app')}
            />
            <Button
              testID="open-health"
              look="second"
              icon="heart"
              label="Open Health"
              onPress={() => openSystemSettings('health')}
            />
          </>
        )}
        <Button
          testID="try-again"
          look={needsAccess ? 'quiet' : 'main'}
          label="Try again"
          onPress={advisor.connectHealth}
        />
      </Blank>
    </Panel>
  );
}
