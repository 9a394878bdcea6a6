import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from './Chip';

type ChipTabsProps<Value> = {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Scrolls with the options, before them. */
  leadingControls?: ReactNode;
};

/** A single-choice row that scrolls edge to edge; render it outside the screen's gutter. */
export function ChipTabs<Value>({
  options,
  value,
  onChange,
  leadingControls,
}: ChipTabsProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {leadingControls}
      {options.map((option) => (
        <Chip
          key={option.label}
          role="tab"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
