import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { advisor } from '@/state/instance';
import { writePreview, type Preview } from './preview-record';
import { space, tone } from '@/theme';
import { count, percent } from '@/wording/format';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Note } from '@/components/ui/Note';
import { Card, SectionTitle } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { toast } from '@/components/ui/Toasts';
import { AppText } from '@/components/ui/AppText';
import { usePreview, useShowsExport } from './use-preview';

async function switchData(preview: Preview): Promise<void> {
  const showsExport = !preview.showsExport;
  if (await advisor.switchSource(() => writePreview({ ...preview, showsExport })))
    router.navigate('/');
  else toast('danger', 'Not switched', 'The browser could not store the change.');
}

/** Says whose data the preview shows, and opens an export. `full` is the form for Settings. */
export function PreviewData({ full = false }: { full?: boolean }): ReactElement {
  const [preview, fromExport] = [usePreview(), useShowsExport()];
  const input = useRef<HTMLInputElement>(null);
  const [job, setJob] = useState<{ share: number; control: AbortController } | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  async function open(file: File): Promise<void> {
    const control = new AbortController();
    const onProgress = (share: number): void => setJob({ share, control });
    setFailure(null);
    onProgress(0);
    const problem = await import('./import-export').then(
      ({ importExport }) => importExport(file, { onProgress, signal: control.signal }),
      () => 'The export reader could not be loaded. Please reload the page.',
    );
    setJob(null);
    if (problem === null) router.navigate('/');
    else if (!control.signal.aborted) setFailure(problem);
  }

  const unreadable = (fromExport && preview?.opened?.unreadableRows) || 0;
  const choose = (): void => input.current?.click();
  const status = (
    <>
      <input
        ref={input}
        data-testid={full ? 'settings-export-file' : 'export-file'}
        type="file"
        accept=".zip,.xml"
        hidden
        onChange={({ target }) => {
          const file = target.files?.[0];
          target.value = '';
          if (file) void open(file);
        }}
      />
      {job && (
        <View testID="export-progress" style={layout.stackXs}>
          <View style={layout.spaceBetween}>
            <AppText>{`Reading your export, ${percent(job.share)}`}</AppText>
            <Button
              testID="cancel-export"
              variant="link"
              label="Cancel"
              onPress={() => job.control.abort()}
            />
          </View>
          <ProgressBar share={job.share} label="Reading your export" />
        </View>
      )}
      {failure && (
        <Note
          testID="export-error"
          icon="alert-circle"
          tone={tone.red}
          title="That file did not open"
        >
          {failure}
        </Note>
      )}
      {unreadable > 0 && (
        <Note
          testID="export-unreadable"
          icon="information-circle"
        >{`${count(unreadable, 'row')} in the export could not be read.`}</Note>
      )}
    </>
  );

  if (!full) {
    return (
      <View style={layout.stackSm}>
        <View style={[layout.spaceBetween, styles.slim]}>
          <Pill
            text={fromExport ? 'Your export' : 'Sample data'}
            icon={fromExport ? 'document' : 'flask'}
          />
          {!job && (
            <Button
              testID="open-export"
              variant="link"
              label={fromExport ? 'Open another' : 'Open your export'}
              onPress={choose}
            />
          )}
        </View>
        {status}
      </View>
    );
  }
  return (
    <View style={layout.stackSm}>
      <SectionTitle>Preview data</SectionTitle>
      <Card>
        <AppText>
          To try your own data, tap your picture in the Health app, then Export All Health Data. The
          file is read in this browser and goes nowhere.
        </AppText>
        {!job && (
          <Button
            testID="settings-open-export"
            variant="secondary"
            icon="document"
            label="Open a Health export"
            onPress={choose}
          />
        )}
        {preview?.opened && (
          <Button
            testID="switch-data"
            variant="link"
            label={fromExport ? 'Show the sample runner' : 'Show your export'}
            onPress={() => switchData(preview)}
          />
        )}
        {status}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ slim: { marginVertical: -space.md } });
