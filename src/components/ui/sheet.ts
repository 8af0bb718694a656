/** The app's one bottom sheet. `SheetHost` draws it, above the tab bar. */
import { useEffect, useState, type ReactElement } from 'react';
import { create } from 'zustand';

import { duration } from '@/theme';

export interface Sheet {
  title: string;
  testID: string;
  /** It reads what it shows from the store, so that it stays current while open. */
  content: ReactElement;
}

interface SheetState {
  sheet: Sheet | null;
  /** Closed, and still sliding away. */
  leaving: Sheet | null;
  openings: number;
  /** Counts the panels that have been used up. Each slides in once and out once. */
  panel: number;
}

export const useSheet = create<SheetState>(() => ({
  sheet: null,
  leaving: null,
  openings: 0,
  panel: 0,
}));

/** The sheet that can be seen, whether open or leaving. */
export function useVisibleSheet(): Sheet | null {
  return useSheet(({ sheet, leaving }) => sheet ?? leaving);
}

/** It takes the place of a sheet that is open. */
export function openSheet(sheet: Sheet): void {
  removeLeavingSheet();
  useSheet.setState(({ openings }) => ({ sheet, openings: openings + 1 }));
}

export function closeSheet(): void {
  const { sheet } = useSheet.getState();
  if (sheet) useSheet.setState({ sheet: null, leaving: sheet });
}

export function removeLeavingSheet(): void {
  const { leaving, panel } = useSheet.getState();
  if (leaving) useSheet.setState({ leaving: null, panel: panel + 1 });
}

/** A slide starts a few frames after it is asked for. */
const SLIDE_MS = duration.enter + 100;

/** Gives the function that calls the task off. */
export function afterSliding(task: () => void): () => void {
  const timer = setTimeout(task, SLIDE_MS);
  return () => clearTimeout(timer);
}

const PREPARE_AFTER_MS = 500;

/** The sheet's libraries are slow to start, so they start after the verdict and before the first tap. */
export function useSheetIsDue(): boolean {
  const asked = useSheet(({ openings }) => openings > 0);
  const [waited, setWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setWaited(true), PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return asked || waited;
}
