import type { ReactNode } from 'react';
import { Platform, Switch } from 'react-native';
import { palette } from '@/constants/colors';
import { size, space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { Pill } from './Pill';

export interface ToggleProps {
  label: string;
  value: boolean;
  /** Left out for someone who may not change it. */
  onChange?: (value: boolean) => void;
  disabled?: boolean;
}

// The browser's switch is smaller than the phones', and has a colour of its own for the thumb when on.
const webLook = Platform.select({
  web: { activeThumbColor: palette.text, style: { width: size.touch, height: space.xxl } },
});

/** The platform's switch, in the app's colours. One that cannot be changed is shown as its value. */
export function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactNode {
  const { t } = useTranslation();
  if (!onChange) return <Pill tone={value ? 'good' : 'neutral'} label={t(value ? 'common.on' : 'common.off')} />;
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      hitSlop={space.sm}
      thumbColor={palette.text}
      trackColor={{ false: palette.borderStrong, true: palette.primary }}
      ios_backgroundColor={palette.borderStrong}
      {...webLook}
    />
  );
}
