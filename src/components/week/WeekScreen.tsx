import { useState, type ReactElement } from 'react';

import type { TrainingWeek } from '@/engine/runner';
import { sameData } from '@/engine/support/collections';
import { keepingOtherSports, learnedWeek } from '@/engine/week/learned-week';
import { STARTER_WEEK } from '@/engine/week/week-editing';
import { advisor, useApp, useGuidance } from '@/state/instance';
import { weekTotal } from '@/wording/training-week-text';
import { saved } from '../shell/save';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { SwitchRow } from '../ui/SwitchRow';
import { RaceCard } from './RaceCard';
import { WeekEditor } from './WeekEditor';

const replace = (week: TrainingWeek | null): Promise<boolean> => saved(advisor.setWeek(week));

export function WeekScreen(): ReactElement {
  const { week, pausedWeek } = useApp((state) => state.runner);
  const learned = learnedWeek(useGuidance());
  const offered = week && learned && keepingOtherSports(learned, week);
  // A week that is replaced whole becomes the paused one, and the editor then starts afresh.
  const [editor, setEditor] = useState({ pausedWeek, key: 0 });
  if (editor.pausedWeek !== pausedWeek) setEditor({ pausedWeek, key: editor.key + 1 });
  return (
    <Screen testID="week" title="Your week" pushed>
      <RaceCard />
      <ListCard>
        <SwitchRow
          testID="use-week"
          icon="calendar"
          title="Follow my week"
          text={week ? weekTotal(week) : 'Off: your verdict and recent runs pick the session.'}
          on={week !== null}
          onChange={(on) => replace(on ? (pausedWeek ?? learned ?? STARTER_WEEK) : null)}
        />
      </ListCard>
      <AppText>
        Each morning answers your plan: go, shorten or move. Other is another sport. To change one
        date alone, tap it on Today.
      </AppText>
      {week && (
        <WeekEditor
          key={editor.key}
          initial={week}
          onChange={(weekday, day) => saved(advisor.setWeekday(weekday, day))}
        />
      )}
      {offered && !sameData(week, offered) && (
        <Button
          testID="use-learned-week"
          variant="secondary"
          label="Use the week that Health shows"
          onPress={() => replace(offered)}
        />
      )}
      {week && pausedWeek && !sameData(week, pausedWeek) && !sameData(offered, pausedWeek) && (
        <Button
          testID="undo-week"
          variant="secondary"
          icon="arrow-undo"
          label="Back to your earlier week"
          onPress={() => replace(pausedWeek)}
        />
      )}
    </Screen>
  );
}
