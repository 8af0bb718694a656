import type { CSSProperties, ReactElement } from 'react';

import { isoDate, parseDate } from '@/engine/support/calendar';
import { palette, radii, size, space, typography } from '@/theme';
import type { DatePickerProps } from './DatePicker';

/** The browser's calendar, since the phone's library draws nothing here. */
export function DatePicker({ name, testID, initial, onChange }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      data-testid={testID}
      aria-label={name}
      defaultValue={isoDate(initial)}
      onChange={({ target }) => onChange(parseDate(target.value))}
      style={FIELD}
    />
  );
}

const FIELD: CSSProperties = {
  boxSizing: 'border-box',
  minHeight: size.touch,
  paddingInline: space.md,
  border: `1.5px solid ${palette.edgeStrong}`,
  borderRadius: radii.md,
  backgroundColor: palette.raised,
  color: palette.text,
  fontFamily: typography.strong.fontFamily,
  fontSize: typography.strong.fontSize,
};
