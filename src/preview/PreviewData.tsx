import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { advisor } from '@/state/instance';
import { writePreview, type Preview } from './preview-record';
import { size, space } from '@/theme';
import { count } from '@/wording/format';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Note } from '@/components/ui/Note';
import { Card, SectionTitle } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { toast } from '@/components/ui/Toasts';
import { AppText } from '@/components/ui/AppText';
import { openExport, useExportJob } from './export-job';
import { ExportStatus } from './ExportStatus';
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
  const busy = useExportJob(({ stage }) => stage === 'reading' || stage === 'asking');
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
          if (file) void openExport(file);
        }}
      />
      <ExportStatus />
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
          {!busy && (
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
        {!busy && (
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

const styles = StyleSheet.create({ slim: { minHeight: size.touch, marginVertical: -space.md } });
