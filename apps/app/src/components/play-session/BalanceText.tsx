import type { ReactElement } from 'react';
import { Text, type TextVariant } from '@/components/ui';
import type { ColorName } from '@/constants/theme';
import { formatSignedYen } from '@/utils/format-number';

export function getBalanceColor(balance: number): ColorName {
  if (balance === 0) return 'textSecondary';
  return balance > 0 ? 'success' : 'error';
}

type BalanceTextProps = { yen: number; variant?: TextVariant };

export function BalanceText({ yen, variant = 'figure' }: BalanceTextProps): ReactElement {
  return (
    <Text variant={variant} color={getBalanceColor(yen)}>
      {formatSignedYen(yen)}
    </Text>
  );
}
