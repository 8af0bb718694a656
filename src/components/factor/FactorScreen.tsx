import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FactorKind } from '@/engine/verdict/verdict';
import { useApp, useGuidance } from '@/state/instance';
import { statusTone } from '@/theme';
import { FACTOR_NAME, factorOf } from '@/wording/factor-text';
import { factorTables } from '@/wording/factor-tables';
import { capitalised } from '@/wording/format';
import { RULE_TEXT } from '@/wording/rule-text';
import { Figures } from '../ui/FigureTable';
import { layout } from '../ui/layout';
import { Page } from '../ui/Screen';
import { Panel } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Words } from '../ui/AppText';

export function FactorScreen({ kind }: { kind: FactorKind }): ReactElement {
  const guidance = useGuidance();
  const birthYear = useApp((state) => state.bookmark.birthYear);
  const { figure, chip, status, detail } = factorOf(kind, guidance.day);
  return (
    <Page testID="factor-detail" title={FACTOR_NAME[kind]} pushed>
      <View>
        <View style={layout.ends}>
          <Words kind="score" maxScale={1.2}>
            {figure}
          </Words>
          <Pill text={chip} tone={statusTone[status]} />
        </View>
        <Words kind="lead">{capitalised(detail)}</Words>
      </View>
      {factorTables(kind, guidance, birthYear).map(({ title, rows, note }) => (
        <Panel key={title} title={title}>
          {rows.length > 0 && <Figures rows={rows} />}
          {note && <Words kind={rows.length > 0 ? 'small' : 'body'}>{note}</Words>}
        </Panel>
      ))}
      <Panel testID="factor-rule" title="The rule">
        {RULE_TEXT[kind].map((paragraph) => (
          <Words key={paragraph}>{paragraph}</Words>
        ))}
      </Panel>
    </Page>
  );
}
