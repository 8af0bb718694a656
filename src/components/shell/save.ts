import { advisor } from '@/state/instance';
import type { Settings } from '@/storage/settings';
import { toast } from '../ui/Toasts';

/** Every control saves at once, and says so if it could not. */
export async function saved(saving: Promise<boolean>): Promise<boolean> {
  if (await saving) return true;
  toast('danger', 'Not saved', 'It could not be stored. Your device may be full.');
  return false;
}

export function saveSettings(change: Partial<Settings>): Promise<boolean> {
  return saved(advisor.changeSettings(change));
}
