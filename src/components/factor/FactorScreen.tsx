import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FactorKind } from '@/engine/verdict/verdict';
import { useApp, useGuidance } from '@/state/instance';
import { statusTone } from '@/theme';
import { FACTOR_NAME, factorOf } from '@/wording/factor-text';
import { factorTables } from '@/wording/factor-tables';
import { capitalised } from '@/wording/format';
import { RULE_TEXT } from '@/wording/rule-text';
import { FigureTable } from '../ui/FigureTable';
import { layout } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { AppText } from '../ui/AppText';

export function FactorScreen({ kind }: { kind: FactorKind }): ReactElement {
  const guidance = useGuidance();
  const birthYear = useApp((state) => state.bookmark.birthYear);
  const { figure, chip, status, detail } = factorOf(kind, guidance.day);
  return (
    <Screen testID="factor-detail" title={FACTOR_NAME[kind]} pushed>
      <View>
        <View style={layout.spaceBetween}>
          <AppText variant="score" maxScale={1.2}>
            {figure}
          </AppText>
          <Pill text={chip} tone={statusTone[status]} />
        </View>
        <AppText variant="lead">{capitalised(detail)}</AppText>
      </View>
      {factorTables(kind, guidance, birthYear).map(({ title, rows, note }) => (
        <Card key={title} title={title}>
          {rows.length > 0 && <FigureTable rows={rows} />}
          {note && <AppText variant={rows.length > 0 ? 'small' : 'body'}>{note}</AppText>}
        </Card>
      ))}
      <Card testID="factor-rule" title="The rule">
        {RULE_TEXT[kind].map((paragraph) => (
          <AppText key={paragraph}>{paragraph}</AppText>
        ))}
      </Card>
    </Screen>
  );
}
