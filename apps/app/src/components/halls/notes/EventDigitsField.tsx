import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui';

const DIGIT_ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 0],
];

type EventDigitsFieldProps = { value: number[]; onChange: (digits: number[]) => void };

export function EventDigitsField({ value, onChange }: EventDigitsFieldProps): ReactElement {
  const { t } = useTranslation();

  function renderDigit(digit: number): ReactElement {
    const isSelected = value.includes(digit);
    return (
      <Pressable
        key={digit}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t('myHall.daysEndingIn', { digits: digit })}
        onPress={() =>
          onChange(isSelected ? value.filter((other) => other !== digit) : [...value, digit].sort())
        }
        className={clsx(
          'min-h-11 flex-1 items-center justify-center rounded-xl border active:opacity-60',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-surfaceRaised',
        )}
      >
        <Text variant="number" color={isSelected ? 'onPrimary' : 'textSecondary'}>
          {digit}
        </Text>
      </Pressable>
    );
  }

  return (
    <View className="gap-1.5">
      <Text variant="bodySmall" color="textSecondary">
        {t('myHall.eventDigits')}
      </Text>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} className="flex-row gap-1.5">
          {digits.map(renderDigit)}
        </View>
      ))}
    </View>
  );
}
