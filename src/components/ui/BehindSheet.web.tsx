import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from './layout';
import { afterSliding, useVisibleSheet } from './sheet';

/** Takes the screens out of the tab order under a sheet, and gives the focus back afterwards. */
export function BehindSheet({ children }: { children: ReactNode }): ReactElement {
  const view = useRef<View & HTMLElement>(null);
  const covered = useVisibleSheet() !== null;
  useEffect(() => {
    const [screens, opener] = [view.current, document.activeElement];
    if (!covered || !screens) return undefined;
    // It restyles the whole page, which would delay the sheet's first frame.
    const callOff = afterSliding(() => screens.toggleAttribute('inert', true));
    return () => {
      callOff();
      screens.toggleAttribute('inert', false);
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, [covered]);
  return (
    <View ref={view} style={layout.fill}>
      {children}
    </View>
  );
}
