import type { ReactElement } from 'react';

import { useApp } from '@/state/instance';
import { tone } from '@/theme';
import {
  ACTION_FAILURE,
  HEALTH_PROBLEM,
  STORAGE_PROBLEM,
  type Explanation,
} from '@/wording/status-text';
import { Note } from '../ui/Note';

function Warning({ title, text, testID }: Explanation & { testID: string }): ReactElement {
  return (
    <Note testID={testID} icon="alert-circle" tone={tone.amber} title={title}>
      {text}
    </Note>
  );
}

/** What went wrong behind a screen that can still show what it has. */
export function StatusNotes({ overVerdict }: { overVerdict: boolean }): ReactElement {
  const problem = useApp((state) => state.problem);
  const failedAction = useApp((state) => state.failedAction);
  const unsaved = useApp((state) => state.unsaved);
  const repaired = useApp((state) => state.repaired);
  return (
    <>
      {problem && overVerdict && (
        <Warning
          testID="stale-verdict"
          title={HEALTH_PROBLEM[problem].title}
          text={`${HEALTH_PROBLEM[problem].text} This is the verdict from earlier today.`}
        />
      )}
      {failedAction && <Warning testID="failed-action" {...ACTION_FAILURE[failedAction]} />}
      {unsaved && <Warning testID="unsaved" {...STORAGE_PROBLEM.unsaved} />}
      {repaired && <Warning testID="repaired" {...STORAGE_PROBLEM.repaired} />}
    </>
  );
}
