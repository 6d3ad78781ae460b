import type { CSSProperties, ReactNode } from 'react';
import { palette } from '@/constants/colors';
import { radius, size, space, typography, WEB_FONT } from '@/constants/theme';
import type { DayPickerProps } from './DayPicker';

/** The browser's own date picker. A half-typed day is undone on leaving. One typed past the limits is passed on. */
export function DayPicker({ label, value, min, max, onChange }: DayPickerProps): ReactNode {
  return (
    <input
      type="date"
      required
      aria-label={label}
      defaultValue={value}
      min={min}
      max={max}
      onChange={({ target }) => target.value && onChange(target.value)}
      onBlur={({ target }) => (target.value = value)}
      style={style}
    />
  );
}

const style: CSSProperties = {
  ...typography.input,
  minHeight: size.touch,
  paddingInline: space.md,
  border: 'none',
  borderRadius: radius.control,
  background: palette.raised,
  color: palette.text,
  colorScheme: 'dark',
  fontFamily: WEB_FONT,
};
