import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const ICONS = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

type OptionRowProps = Pick<ListRowProps, 'title' | 'description' | 'onPress' | 'isDisabled'> & {
  isSelected: boolean;
  role?: keyof typeof ICONS;
};

export function OptionRow({ isSelected, role = 'radio', ...props }: OptionRowProps): ReactElement {
  const icon = isSelected ? ICONS[role].selected : ICONS[role].unselected;
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      accessory={<Icon name={icon} size={24} color={isSelected ? 'primary' : 'textTertiary'} />}
      {...props}
    />
  );
}
