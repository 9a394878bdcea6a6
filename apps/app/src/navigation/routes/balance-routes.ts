import { BalanceScreen } from '@/screens/balance/BalanceScreen';

export const balanceRoutes = {
  Balance: { screen: BalanceScreen, linking: 'balance' },
};
