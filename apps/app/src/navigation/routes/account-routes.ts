import { SignInScreen } from '@/screens/account/SignInScreen';

export const accountRoutes = {
  SignIn: { screen: SignInScreen },
};
