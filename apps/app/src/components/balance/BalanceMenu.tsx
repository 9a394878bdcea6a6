import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { BottomSheet, ListRow } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useBalanceExport } from '@/hooks/balance/use-balance-export';

type BalanceMenuProps = { onClose: () => void };

export function BalanceMenu({ onClose }: BalanceMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { exportBalance, isExporting } = useBalanceExport();

  function openRoute(route: 'StoredMedals' | 'BalanceImport'): void {
    onClose();
    navigation.navigate(route);
  }

  return (
    <BottomSheet title={t('common.menu')} onClose={onClose}>
      <View>
        <ListRow
          icon="server"
          tone="warning"
          title={t('balance.storedMedals')}
          onPress={() => openRoute('StoredMedals')}
        />
        <ListRow
          icon="download"
          title={t('balanceCsv.import')}
          description={t('balanceCsv.importHint')}
          onPress={() => openRoute('BalanceImport')}
        />
        <ListRow
          icon="share"
          tone="info"
          title={t('balanceCsv.export')}
          description={t('balanceCsv.exportHint')}
          accessory={isExporting ? <ActivityIndicator color={COLORS.primary} /> : undefined}
          isDisabled={isExporting}
          onPress={exportBalance}
        />
      </View>
    </BottomSheet>
  );
}
