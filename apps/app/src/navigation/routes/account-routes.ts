import { AccountScreen } from '@/screens/account/AccountScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { CommunityRulesScreen } from '@/screens/legal/CommunityRulesScreen';
import { LicensesScreen } from '@/screens/legal/LicensesScreen';
import { PrivacyScreen } from '@/screens/legal/PrivacyScreen';
import { SavedImageScreen } from '@/screens/more/SavedImageScreen';
import { SavedImagesScreen } from '@/screens/more/SavedImagesScreen';

export const accountRoutes = {
  SignIn: { screen: SignInScreen },
  Account: { screen: AccountScreen },
  SavedImages: { screen: SavedImagesScreen, linking: 'saved-images' },
  SavedImage: { screen: SavedImageScreen, linking: 'saved-images/:imageId' },
  Privacy: { screen: PrivacyScreen, linking: 'privacy' },
  CommunityRules: { screen: CommunityRulesScreen, linking: 'rules' },
  Licenses: { screen: LicensesScreen, linking: 'licenses' },
};
