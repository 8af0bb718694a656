import { advisor } from '@/state/instance';
import type { Settings } from '@/storage/settings';
import { ACTION_FAILURE, NOT_SAVED } from '@/wording/status-text';
import { toast } from '../ui/Toasts';

/** Every control saves at once, and says why if it could not. */
export async function saved(saving: Promise<boolean>): Promise<boolean> {
  if (await saving) return true;
  const { failedAction, phase } = advisor.store.getState();
  const { title, text } = failedAction ? ACTION_FAILURE[failedAction] : NOT_SAVED;
  // Storage that cannot be read has a screen of its own.
  if (phase === 'open') toast('danger', title, text);
  return false;
}

export function saveSettings(change: Partial<Settings>): Promise<boolean> {
  return saved(advisor.changeSettings(change));
}
