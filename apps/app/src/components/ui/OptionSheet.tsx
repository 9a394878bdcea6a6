import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { OptionRow } from './OptionRow';

type OptionSheetProps<Value> = {
  title: string;
  options: { value: Value; label: string; description?: string }[];
  value?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
};

/** A single choice that closes on selection. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(selectedValue: Value): void {
    onClose();
    onSelect(selectedValue);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map((option) => (
          <OptionRow
            key={option.label}
            title={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => selectOption(option.value)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
