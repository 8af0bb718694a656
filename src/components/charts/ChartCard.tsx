import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DayNumber } from '@/engine/support/calendar';
import type { Reading } from '@/engine/week/series';
import { palette, space } from '@/theme';
import { seriesSummary, spokenReading, type ReadingLabel } from '@/wording/chart-text';
import { orNone } from '@/wording/format';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { LineChart } from './LineChart';
import { NothingToShow, type Scope } from './NothingToShow';

interface Props extends Scope {
  testID: string;
  title: string;
  readings: readonly Reading[];
  format(value: number): string;
  label: ReadingLabel;
  caption: string;
  /** For a screen that is about one day: it heads with that day's value, and dates only a touched one. */
  brief?: boolean;
}

/** A line chart under its latest value, or under the one that was touched. */
export function ChartCard(props: Props): ReactElement {
  const { testID, title, readings, format, label, caption, brief, ...scope } = props;
  const [touchedDate, setTouchedDate] = useState<DayNumber | null>(null);
  const latest = readings.filter(({ value }) => value !== null).pop();
  if (!latest) {
    return (
      <Card testID={testID} title={title}>
        <NothingToShow {...scope} />
      </Card>
    );
  }
  const touched = readings.find(({ date }) => date === touchedDate);
  const marked = touched ?? (brief ? readings[readings.length - 1] : null) ?? latest;
  return (
    <Card
      testID={testID}
      title={brief && touched ? label(marked) : title}
      value={orNone(marked.value, format)}
      style={layout.stackSm}
    >
      {!brief && (
        <AppText variant="small" color={palette.textSoft} style={styles.when}>
          {label(marked)}
        </AppText>
      )}
      <LineChart
        testID={`${testID}-plot`}
        readings={readings}
        spoken={`${seriesSummary(title, readings, format)} ${caption}`}
        marked={marked}
        spokenMark={`${label(marked)}: ${spokenReading(marked, format)}`}
        onMark={(reading) => setTouchedDate(reading?.date ?? null)}
      />
      <AppText variant="small">{caption}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ when: { marginTop: -space.sm, textAlign: 'right' } });
