import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Effort } from '@/engine/load/efforts';
import { EFFORT_MARKS } from '@/engine/log';
import { advisor, useGuidance } from '@/state/instance';
import { shortDate } from '@/wording/format';
import { countsAs, effortName, groundText, MARK_LABEL } from '@/wording/workout-text';
import { saved } from '../shell/save';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';
import { RadioGroup } from '../ui/RadioGroup';
import { closeSheet, openSheet } from '../ui/sheet';
import { TextLink } from '../ui/TextLink';

const OPTIONS = EFFORT_MARKS.map((value) => ({ value, label: MARK_LABEL[value] }));

function Marks({ starts }: { starts: number[] }): ReactElement {
  const { recorded, efforts } = useGuidance();
  const mark: typeof advisor.markEffort = (...change) => {
    if (starts.length === 1) closeSheet();
    return saved(advisor.markEffort(...change));
  };
  return (
    <>
      <AppText>Your answer decides what follows it. Its load stays as measured.</AppText>
      {[...recorded, ...efforts]
        .filter(({ start }) => starts.includes(start))
        .map((effort) => {
          const name = `${shortDate(effort.date)}: ${effortName(effort)}`;
          return (
            <View key={effort.start} style={layout.stackSm}>
              <View>
                <AppText variant="strong">{name}</AppText>
                <AppText>{groundText(effort)}</AppText>
              </View>
              <RadioGroup
                name={name}
                testID="mark"
                options={OPTIONS}
                selected={countsAs(effort)}
                onSelect={(value) => mark(effort, value)}
              />
              {effort.mark && (
                <TextLink
                  testID="unmark"
                  icon="arrow-undo"
                  label="Let the app judge it"
                  onPress={() => mark(effort, null)}
                />
              )}
            </View>
          );
        })}
    </>
  );
}

export function openMarks(efforts: readonly Effort[]): void {
  const content = <Marks starts={efforts.map(({ start }) => start)} />;
  openSheet({ title: 'How hard was it?', testID: 'mark-sheet', content });
}
