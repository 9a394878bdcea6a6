import { HallScreen } from '@/screens/halls/HallScreen';

export const hallRoutes = { Hall: { screen: HallScreen, linking: 'halls/:hallId' } };
