import type { ReactElement } from 'react';
import { getSignColor } from '@/constants/theme';
import { formatSignedYen } from '@/utils/format-number';
import { Text, type TextVariant } from './Text';

type BalanceTextProps = { yen: number; variant?: TextVariant };

export function BalanceText({ yen, variant = 'number' }: BalanceTextProps): ReactElement {
  return (
    <Text variant={variant} color={getSignColor(yen)}>
      {formatSignedYen(yen)}
    </Text>
  );
}
