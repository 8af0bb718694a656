import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WEEK_DAYS, type DayNumber } from '@/engine/support/calendar';
import type { Training, WeekDay } from '@/engine/week/this-week';
import { palette, radii, sessionTone, size, space, type Tone } from '@/theme';
import { weekday, weekdayLetter } from '@/wording/format';
import { KIND_WORD, shortLength, trainingText } from '@/wording/training-week-text';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const toneOf = (training: Training | null): Tone | null =>
  !training || training.kind === 'off' || training.state === 'gave-way'
    ? null
    : sessionTone[training.kind];

/** In the session's colour, and ticked once it is run. */
function Letter({ date, training, isToday }: WeekDay & { isToday: boolean }): ReactElement {
  const tone = toneOf(training);
  return (
    <View
      style={[styles.circle, tone && { backgroundColor: tone.background }, isToday && styles.today]}
    >
      <AppText variant="control" color={tone?.color ?? palette.textMuted} maxScale={1.2}>
        {weekdayLetter(date)}
      </AppText>
      {training?.state === 'run' && (
        <View style={styles.tick}>
          <Icon name="checkmark-circle" size={16} color={palette.text} />
        </View>
      )}
    </View>
  );
}

function Words({ training }: { training: Training }): ReactElement {
  const { kind, state, minutes } = training;
  const struck = state === 'gave-way' && styles.struck;
  return (
    <>
      <AppText
        testID={`training-${state}`}
        variant="tag"
        color={toneOf(training) ? palette.textSoft : palette.textMuted}
        maxScale={1}
        style={struck}
      >
        {KIND_WORD[kind]}
      </AppText>
      {minutes > 0 && (
        <AppText variant="small" maxScale={1} style={struck}>
          {shortLength(minutes)}
        </AppText>
      )}
      {state === 'moved' && (
        <AppText variant="small" color={palette.textSoft} maxScale={1}>
          moved
        </AppText>
      )}
    </>
  );
}

interface Props {
  days: readonly WeekDay[];
  /** Each day's test id is this and its weekday. */
  testID: string;
  today?: DayNumber;
  /** For a row that lines up under another one's letters. */
  wordsOnly?: boolean;
  /** Days without a handler cannot be tapped. */
  onPressOf?(date: DayNumber): (() => void) | null;
}

export function WeekRow({ days, testID, today, wordsOnly, onPressOf }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {days.map(({ date, training }) => {
        const onPress = onPressOf?.(date);
        const name = date === today ? 'Today' : weekday(date);
        // Among days that can be tapped, one that cannot is only a grey letter.
        const shown = onPressOf && !onPress ? null : training;
        const cell = (
          <View
            accessible
            role="img"
            aria-label={training ? `${name}: ${trainingText(training)}` : name}
            style={styles.cell}
          >
            {!wordsOnly && <Letter date={date} training={shown} isToday={date === today} />}
            {shown && <Words training={shown} />}
          </View>
        );
        const props = {
          testID: `${testID}-${weekday(date).toLowerCase()}`,
          style: styles.day,
          children: cell,
        };
        return onPress ? (
          <Touchable key={date} onPress={onPress} {...props} />
        ) : (
          <View key={date} {...props} />
        );
      })}
    </View>
  );
}

/** Seven thumb-sized days need this much, so what holds the row gives up its margins on a small phone. */
export const WEEK_ROW_WIDTH = WEEK_DAYS * size.touch;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -space.md },
  day: { flex: 1, minWidth: size.touch },
  cell: { alignItems: 'center' },
  circle: {
    width: size.dayCircle,
    height: size.dayCircle,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.xs,
    borderRadius: radii.pill,
    backgroundColor: palette.raised,
  },
  today: { borderWidth: 2, borderColor: palette.text },
  tick: {
    position: 'absolute',
    right: -5,
    top: -3,
    borderRadius: radii.pill,
    backgroundColor: palette.card,
  },
  struck: { textDecorationLine: 'line-through' },
});
