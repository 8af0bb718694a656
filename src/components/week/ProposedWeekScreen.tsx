import { useState, type ReactElement } from 'react';

import { proposedWeek } from '@/engine/week/learned-week';
import { STARTER_WEEK, withWeekday } from '@/engine/week/week-editing';
import { advisor, useApp, useGuidance } from '@/state/instance';
import { weekTotal } from '@/wording/training-week-text';
import { saved } from '../shell/save';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { goBack, Screen } from '../ui/Screen';
import { WeekEditor } from './WeekEditor';

/** It stays a proposal until the button is pressed. */
export function ProposedWeekScreen(): ReactElement {
  const [guidance, runner] = [useGuidance(), useApp((state) => state.runner)];
  const [week, setWeek] = useState(
    () => proposedWeek(guidance, runner) ?? runner.week ?? STARTER_WEEK,
  );
  async function accept(): Promise<void> {
    if (await saved(advisor.setWeek(week))) goBack();
  }
  return (
    <Screen
      testID="proposed-week"
      title="Proposed week"
      pushed
      footer={<Button testID="use-proposed-week" label="Use this week" onPress={accept} />}
    >
      <AppText>{`${weekTotal(week)}. Nothing changes until you use it.`}</AppText>
      <WeekEditor
        initial={week}
        onChange={(weekday, day) => setWeek((draft) => withWeekday(draft, weekday, day))}
      />
    </Screen>
  );
}
