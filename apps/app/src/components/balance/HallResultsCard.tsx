import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceText, ListRow, ListSection } from '@/components/ui';
import { useHallResults } from '@/hooks/balance/use-hall-results';
import { ALL_TIME } from '@/utils/balance/period';
import { getAccountKey } from '@/utils/balance/stored-medals';
import type { HallReference } from '@/utils/halls/hall-reference';
import { joinDetails } from '@/utils/join-details';
import { StoredMedalsRow } from './StoredMedalsRow';

type HallResultsCardProps = { hall: HallReference };

/** The player's own results and stored medals at `hall`. Renders nothing without either. */
export function HallResultsCard({ hall }: HallResultsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const results = useHallResults(hall.id);
  if (!results || (results.totals.sessionCount === 0 && results.storedMedals.length === 0)) return null;

  const { totals, storedMedals } = results;
  return (
    <ListSection>
      {totals.sessionCount > 0 && (
        <ListRow
          icon="wallet"
          tone="success"
          title={t('balance.hallResults')}
          description={joinDetails(t('balance.sessionCount', totals), t('balance.winsAndLosses', totals))}
          accessory={<BalanceText yen={totals.balanceYen} />}
          onPress={() =>
            navigation.navigate('BalanceSessions', {
              period: ALL_TIME,
              grouping: 'hall',
              groupKey: hall.id,
              title: hall.name,
            })
          }
        />
      )}
      {storedMedals.map((balance) => (
        <StoredMedalsRow
          key={getAccountKey(balance)}
          title={t(`money.${balance.machineKind}Stored`)}
          balance={balance}
        />
      ))}
    </ListSection>
  );
}
