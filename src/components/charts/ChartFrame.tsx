import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { gap, size } from '@/theme';
import { layout } from '../ui/layout';
import { Words } from '../ui/AppText';

/** The width inside a panel. Working it out saves the second render that measuring would take. */
export function usePanelWidth(): number {
  return Math.min(useWindowDimensions().width, size.column) - 4 * gap.gutter - 2;
}

interface Props {
  /** What a screen reader says in place of the picture. */
  spoken: string;
  /** Under the left and right ends. */
  ends?: [string, string];
  children: ReactNode;
}

export function ChartFrame({ spoken, ends, children }: Props): ReactElement {
  return (
    <View accessible role="img" aria-label={spoken} style={layout.tight}>
      {children}
      {ends && (
        <View style={layout.ends}>
          {ends.map((label, index) => (
            <Words key={index} kind="small" maxScale={1.3}>
              {label}
            </Words>
          ))}
        </View>
      )}
    </View>
  );
}
