import { AccountScreen } from '@/screens/account/AccountScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { SavedImageScreen } from '@/screens/settings/SavedImageScreen';
import { SavedImagesScreen } from '@/screens/settings/SavedImagesScreen';
import { CommunityRulesScreen } from '@/screens/settings/legal/CommunityRulesScreen';
import { LicensesScreen } from '@/screens/settings/legal/LicensesScreen';
import { PrivacyScreen } from '@/screens/settings/legal/PrivacyScreen';

export const accountRoutes = {
  SignIn: { screen: SignInScreen },
  Account: { screen: AccountScreen },
  SavedImages: { screen: SavedImagesScreen, linking: 'saved-images' },
  SavedImage: { screen: SavedImageScreen, linking: 'saved-images/:imageId' },
  Privacy: { screen: PrivacyScreen, linking: 'privacy' },
  CommunityRules: { screen: CommunityRulesScreen, linking: 'rules' },
  Licenses: { screen: LicensesScreen, linking: 'licenses' },
};
