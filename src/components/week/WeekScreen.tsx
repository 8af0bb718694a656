import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RULES } from '@/engine/rules';
import { RUN_KINDS, type PlannedDay } from '@/engine/runner';
import { sameData } from '@/engine/support/collections';
import { learnedWeek } from '@/engine/week/learned-week';
import { STARTER_WEEK, withKind, withMinutesStepped } from '@/engine/week/week-editing';
import { advisor, useApp, useGuidance } from '@/state/instance';
import { size, space } from '@/theme';
import { lengthText } from '@/wording/session-text';
import { PLANNED_LABEL, weekdayName, weekTotal } from '@/wording/training-week-text';
import { saved } from '../shell/save';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { layout } from '../ui/layout';
import { RadioGroup } from '../ui/RadioGroup';
import { Screen } from '../ui/Screen';
import { Stepper } from '../ui/Stepper';
import { SwitchRow } from '../ui/SwitchRow';

const KIND_OPTIONS = (['off', ...RUN_KINDS] as const).map((value) => ({
  value,
  label: PLANNED_LABEL[value],
}));

const DayRow = memo(function DayRow({
  day,
  index,
}: {
  day: PlannedDay;
  index: number;
}): ReactElement {
  const name = weekdayName(index);
  const id = `week-${name.toLowerCase()}`;
  // Applied to the stored week, so that quick taps add up.
  const change = (edit: (day: PlannedDay) => PlannedDay): Promise<boolean> =>
    saved(
      advisor.setWeek((week) => week && week.map((each, at) => (at === index ? edit(each) : each))),
    );
  return (
    <View style={[styles.day, index > 0 && layout.divided]}>
      <View style={[layout.spaceBetween, styles.head]}>
        <AppText variant="strong">{name}</AppText>
        {day.kind !== 'off' && (
          <Stepper
            name={`${name}, ${RULES.session.stepMin} minutes`}
            testID={`${id}-minutes`}
            text={lengthText(day.minutes)}
            onStep={(direction) => change((each) => withMinutesStepped(each, direction))}
          />
        )}
      </View>
      <RadioGroup
        name={name}
        testID={id}
        options={KIND_OPTIONS}
        selected={day.kind}
        onSelect={(kind) => change((each) => withKind(each, kind))}
      />
    </View>
  );
});

export function WeekScreen(): ReactElement {
  const { week, pausedWeek } = useApp((state) => state.runner);
  const learned = learnedWeek(useGuidance());
  return (
    <Screen testID="week" title="Your week" pushed>
      <ListCard>
        <SwitchRow
          testID="use-week"
          icon="calendar"
          title="Follow my week"
          text={week ? weekTotal(week) : 'Off: your verdict and recent runs pick the session.'}
          on={week !== null}
          onChange={(on) =>
            saved(advisor.setWeek(() => (on ? (pausedWeek ?? learned ?? STARTER_WEEK) : null)))
          }
        />
      </ListCard>
      <AppText>With a week, each morning answers your own plan: go, shorten or move.</AppText>
      {week && (
        <ListCard>
          {week.map((day, index) => (
            <DayRow key={index} day={day} index={index} />
          ))}
        </ListCard>
      )}
      {week && learned && !sameData(week, learned) && (
        <Button
          testID="use-learned-week"
          variant="secondary"
          label="Use the week that Health shows"
          onPress={() => saved(advisor.setWeek(() => learned))}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: space.md },
  head: { minHeight: size.touch, alignContent: 'center' },
});
