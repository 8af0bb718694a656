import { useEffect, type ReactElement } from 'react';

import { useSheetIsDue, useVisibleSheet } from './sheet';
import SheetModal from './SheetModal';

/** Only the libraries start ahead of the tap: no native view lies over the screens until a sheet opens. */
export function SheetHost(): ReactElement | null {
  const due = useSheetIsDue();
  useEffect(() => {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would wait for its first use
    if (due) require('@gorhom/bottom-sheet');
  }, [due]);
  return useVisibleSheet() && <SheetModal />;
}
