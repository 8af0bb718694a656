import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from './layout';
import { useSheet } from './sheet';

/** Takes the screens out of a browser's tab order while a sheet is open. iOS has the sheet's modal flag. */
export function BehindSheet({ children }: { children: ReactNode }): ReactElement {
  const inert = useSheet(({ sheet }) => sheet !== null);
  return (
    <View style={layout.fill} {...{ inert }}>
      {children}
    </View>
  );
}
