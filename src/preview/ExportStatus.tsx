import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Note } from '@/components/ui/Note';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { tone } from '@/theme';
import { percent } from '@/wording/format';
import { cancelExport, useExportJob } from './export-job';

/** How the opening of an export stands: its progress, its question, or why it failed. */
export function ExportStatus(): ReactElement | null {
  const job = useExportJob();
  const cancel = (
    <Button testID="cancel-export" variant="link" label="Cancel" onPress={cancelExport} />
  );
  switch (job.stage) {
    case 'idle':
      return null;
    case 'reading':
      return (
        <View testID="export-progress" style={layout.stackXs}>
          <View style={layout.spaceBetween}>
            <AppText>{`Reading your export, ${percent(job.share)}`}</AppText>
            {cancel}
          </View>
          <ProgressBar share={job.share} label="Reading your export" />
        </View>
      );
    case 'asking':
      return (
        <View testID="export-question" style={layout.stackSm}>
          <View role="alert">
            <Note icon="information-circle" tone={tone.amber} title="Is this the same runner?">
              This export does not match the last one. Keep the check-ins, corrections and plans
              made with that one?
            </Note>
          </View>
          <Button
            testID="export-keep"
            variant="secondary"
            label="Keep them"
            onPress={() => job.answer(true)}
          />
          <Button
            testID="export-start-afresh"
            variant="danger"
            label="Delete them and start afresh"
            onPress={() => job.answer(false)}
          />
          {cancel}
        </View>
      );
    case 'failed':
      return (
        <View role="alert">
          <Note
            testID="export-error"
            icon="alert-circle"
            tone={tone.red}
            title="That file did not open"
          >
            {job.problem}
          </Note>
        </View>
      );
  }
}
