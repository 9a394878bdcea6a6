import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Text } from '@/components/ui';
import type { StoredMedals } from '@/utils/balance/stored-medals';
import { formatNumber } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';
import { StoredMedalsSheet } from './StoredMedalsSheet';

type StoredMedalsRowProps = { title: string; balance: StoredMedals };

/** Pressing the row opens a sheet to correct `balance`. */
export function StoredMedalsRow({ title, balance }: StoredMedalsRowProps): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { machineKind, lendingRate, medalCount } = balance;
  return (
    <>
      <ListRow
        icon="server"
        tone="warning"
        title={title}
        description={joinDetails(
          t(`money.${machineKind}Lending`, { lendingRate }),
          medalCount < 0 && t('balance.storedNegative'),
        )}
        accessory={
          <Text variant="number" color={medalCount < 0 ? 'error' : 'textPrimary'}>
            {formatNumber(medalCount)}
          </Text>
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <StoredMedalsSheet balances={[balance]} editedBalance={balance} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
