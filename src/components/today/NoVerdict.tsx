import type { ReactElement } from 'react';

import { sleepsWithoutHrv } from '@/engine/verdict/baseline';
import type { Guidance } from '@/engine/guidance';
import { tone } from '@/theme';
import { runsText } from '@/wording/recommendation-text';
import { BY_FEEL, NO_HRV_HEADLINE, NO_VERDICT } from '@/wording/status-text';
import { Note } from '../ui/Note';
import { Card } from '../ui/Card';
import { Hero } from './Hero';

/** No verdict is not no help: how to get a reading, and what to do meanwhile. */
export function NoVerdict({ guidance }: { guidance: Guidance }): ReactElement {
  const { day, past } = guidance;
  const noHrv = sleepsWithoutHrv(day, past);
  const { title, text } =
    NO_VERDICT[noHrv ? 'no-hrv' : day.verdict.tier === 'no_data' ? 'no_data' : 'calibrating'];
  const ran = runsText(guidance);
  return (
    <>
      <Hero guidance={guidance} {...(noHrv && NO_HRV_HEADLINE)} />
      <Card testID="no-verdict">
        <Note icon="watch" title={title}>
          {text}
        </Note>
        {ran ? (
          <Note icon="checkmark-circle" tone={tone.green}>
            {ran}
          </Note>
        ) : (
          <Note icon="walk" title={BY_FEEL.title}>
            {BY_FEEL.text}
          </Note>
        )}
      </Card>
    </>
  );
}
