/** Opening an export. Its state outlives the screens, which start afresh when a source is opened. */
import { router } from 'expo-router';
import { create } from 'zustand';

import { toast } from '@/components/ui/Toasts';
import { advisor } from '@/state/instance';
import type { ImportOutcome } from './import-export';

type ExportJob =
  | { stage: 'idle' }
  | { stage: 'reading'; share: number }
  | { stage: 'asking'; answer(keeps: boolean): void }
  | { stage: 'failed'; problem: string };

const IDLE: ExportJob = { stage: 'idle' };
const NOT_LOADED = 'The export reader could not be loaded. Please reload the page.';

export const useExportJob = create<ExportJob>(() => IDLE);

const show = (job: ExportJob): void => useExportJob.setState(job, true);

let running: AbortController | null = null;

export function cancelExport(): void {
  running?.abort();
  show(IDLE);
}

// Nothing that began before Delete all data may store anything after it.
advisor.store.subscribe(({ settings }, before) => {
  if (before.settings.onboarded && !settings.onboarded) cancelExport();
});

export async function openExport(file: Blob): Promise<void> {
  cancelExport();
  running = new AbortController();
  const { signal } = running;
  function onProgress(share: number): void {
    if (!signal.aborted) show({ stage: 'reading', share });
  }
  const askToKeep = (): Promise<boolean> =>
    new Promise<boolean>((answer, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason));
      show({ stage: 'asking', answer });
    }).finally(() => onProgress(1));

  onProgress(0);
  const outcome = await import('./import-export').then(
    ({ importExport }) => importExport(file, { onProgress, askToKeep, signal }),
    (): ImportOutcome => ({ problem: NOT_LOADED }),
  );
  if (signal.aborted) return;
  if ('problem' in outcome) return show({ stage: 'failed', problem: outcome.problem });
  show(IDLE);
  router.navigate('/');
  if (outcome.kept)
    toast('success', 'Export opened', 'Your check-ins, corrections and plans were kept.');
}
