import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';

import type { FactorKind } from '@/engine/verdict/verdict';
import { useApp, useGuidance } from '@/state/instance';
import { statusTone } from '@/theme';
import { FACTOR_NAME, factorOf } from '@/wording/factor-text';
import { factorTables } from '@/wording/factor-tables';
import { capitalised } from '@/wording/format';
import { ruleText } from '@/wording/rule-text';
import { useUnread } from '../charts/use-unread';
import { EmptyState } from '../ui/EmptyState';
import { FigureTable } from '../ui/FigureTable';
import { layout } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { AppText } from '../ui/AppText';
import { Nights } from './Nights';
import { Workouts } from './Workouts';

function Details({ kind }: { kind: FactorKind }): ReactElement {
  const guidance = useGuidance();
  const zone = useApp((state) => state.zone);
  return (
    <>
      {kind === 'hrv' && <Nights guidance={guidance} />}
      {kind === 'load' && <Workouts guidance={guidance} />}
      {factorTables(kind, guidance, zone).map(({ title, rows, note }) => (
        <Card key={title} title={title}>
          {rows.length > 0 && <FigureTable rows={rows} />}
          {note && <AppText variant={rows.length > 0 ? 'small' : 'body'}>{note}</AppText>}
        </Card>
      ))}
      <Card testID="factor-rule" title="The rule">
        {ruleText(kind, guidance).map((paragraph) => (
          <AppText key={paragraph}>{paragraph}</AppText>
        ))}
      </Card>
    </>
  );
}

function Figures({ kind }: { kind: FactorKind }): ReactElement {
  const { day } = useGuidance();
  // The screen starts to open with its figure, and the tables follow.
  const drawn = useDeferredValue(true, false);
  const { figure, chip, status, detail } = factorOf(kind, day);
  return (
    <>
      <View style={layout.stackXs}>
        <View style={layout.spaceBetween}>
          <AppText variant="score" maxScale={1.2}>
            {figure}
          </AppText>
          <Pill text={chip} tone={statusTone[status]} />
        </View>
        <AppText variant="lead">{capitalised(detail)}</AppText>
      </View>
      {drawn && <Details kind={kind} />}
    </>
  );
}

/** From midnight until Health answers, the new day has no figures: its load is unknown, not zero. */
export function FactorScreen({ kind }: { kind: FactorKind }): ReactElement {
  const { day } = useGuidance();
  const { why } = useUnread();
  return (
    <Screen testID="factor-detail" title={FACTOR_NAME[kind]} pushed>
      {day.known ? <Figures kind={kind} /> : <EmptyState icon="time" {...why} />}
    </Screen>
  );
}
