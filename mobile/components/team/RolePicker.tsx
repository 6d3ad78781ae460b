import type { ReactNode } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useTranslation } from '@/hooks/useTranslation';

const ROLES = [
  { role: 'manager', icon: 'shield-check' },
  { role: 'viewer', icon: 'eye' },
] as const;

type PickedRole = (typeof ROLES)[number]['role'];

/** The role of a member or a key. */
export function RolePicker({
  value,
  onChange,
}: {
  value: PickedRole;
  onChange: (role: PickedRole) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup title={t('roles.label')}>
      {ROLES.map(({ role, icon }) => (
        <SettingsRow
          key={role}
          icon={icon}
          tone={role === value ? 'accent' : 'neutral'}
          label={t(`roles.${role}`)}
          hint={t(`roles.hints.${role}`)}
          selected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </RowGroup>
  );
}
