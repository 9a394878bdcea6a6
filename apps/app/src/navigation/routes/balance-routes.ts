import { BalanceImportScreen } from '@/screens/balance/BalanceImportScreen';
import { BalanceScreen } from '@/screens/balance/BalanceScreen';
import { BalanceSessionsScreen } from '@/screens/balance/BalanceSessionsScreen';
import { StoredMedalsScreen } from '@/screens/balance/StoredMedalsScreen';

export const balanceRoutes = {
  Balance: { screen: BalanceScreen, linking: 'balance' },
  BalanceSessions: { screen: BalanceSessionsScreen },
  BalanceImport: { screen: BalanceImportScreen, linking: 'balance/import' },
  StoredMedals: { screen: StoredMedalsScreen, linking: 'balance/stored-medals' },
};
