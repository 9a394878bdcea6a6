import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StoredMedalsRow } from '@/components/balance/StoredMedalsRow';
import { StoredMedalsSheet } from '@/components/balance/StoredMedalsSheet';
import {
  Button,
  CardListSkeleton,
  EmptyState,
  ListSection,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenScrollView,
} from '@/components/ui';
import { useStoredMedals } from '@/hooks/balance/use-stored-medals';
import { getAccountKey } from '@/utils/balance/stored-medals';

export function StoredMedalsScreen(): ReactElement {
  const { t } = useTranslation();
  const balances = useStoredMedals();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen>
      <ScreenHeader title={t('balance.storedMedals')} />
      {balances ? (
        <>
          <ScreenScrollView>
            {balances.length === 0 ? (
              <EmptyState
                icon="server"
                tone="warning"
                title={t('balance.storedEmptyTitle')}
                message={t('balance.storedEmptyBody')}
              />
            ) : (
              <ListSection>
                {balances.map((balance) => (
                  <StoredMedalsRow
                    key={getAccountKey(balance)}
                    title={balance.hallName ?? t('balance.noHall')}
                    balance={balance}
                  />
                ))}
              </ListSection>
            )}
          </ScreenScrollView>
          <ScreenFooter>
            <Button
              icon="add"
              label={t('balance.addStored')}
              onPress={() => setIsAdding(true)}
              className="flex-1"
            />
          </ScreenFooter>
          {isAdding && <StoredMedalsSheet balances={balances} onClose={() => setIsAdding(false)} />}
        </>
      ) : (
        <CardListSkeleton />
      )}
    </Screen>
  );
}
