import { calculateBalance } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stat, type NumberFormValues } from '@/components/ui';
import { getSignColor } from '@/constants/theme';
import { formatSignedNumber, formatSignedYen, NO_VALUE } from '@/utils/format-number';
import { parseNumberFields } from '@/utils/parse-number-fields';
import type { PlaySession } from '@/utils/play-sessions/play-session';

type BalancePreviewProps = { session: PlaySession; control: Control<NumberFormValues> };

/** The result of the amounts and rates as they are typed. */
export function BalancePreview({ session, control }: BalancePreviewProps): ReactElement {
  const { t } = useTranslation();
  const amounts = { ...session, ...useWatch({ control, compute: parseNumberFields }) };
  const balance = amounts.lendingRate > 0 && amounts.exchangeRate > 0 ? calculateBalance(amounts) : undefined;
  return (
    <View className="flex-row flex-wrap gap-x-4 rounded-control bg-background px-3 py-2">
      <Stat
        label={t(`playSessions.${session.machineKind}Diff`)}
        value={balance ? formatSignedNumber(balance.medalDiff) : NO_VALUE}
        className="grow"
      />
      <Stat
        label={t('playSessions.balance')}
        value={balance ? formatSignedYen(balance.balanceYen) : NO_VALUE}
        color={getSignColor(balance?.balanceYen ?? 0)}
        className="grow"
      />
    </View>
  );
}
