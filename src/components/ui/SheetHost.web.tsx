import { lazy, Suspense, useEffect, type ReactElement } from 'react';

import { closeSheet, useSheet, useSheetIsDue } from './sheet';

const SheetModal = lazy(() => import('./SheetModal'));

/** The sheet's animation and gesture libraries are two fifths of the page, so they load after the verdict. */
export function SheetHost(): ReactElement | null {
  const due = useSheetIsDue();
  const open = useSheet(({ sheet }) => sheet !== null);
  useEffect(() => {
    if (!open) return undefined;
    const onKey = ({ key }: KeyboardEvent): void => void (key === 'Escape' && closeSheet());
    document.addEventListener('keydown', onKey);
    window.addEventListener('popstate', closeSheet);
    return () => {
      document.removeEventListener('keydown', onKey);
      window.removeEventListener('popstate', closeSheet);
    };
  }, [open]);
  return due ? (
    <Suspense>
      <SheetModal />
    </Suspense>
  ) : null;
}
