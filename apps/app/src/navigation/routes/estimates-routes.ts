import { ReelPhotoScreen } from '@/screens/estimates/ReelPhotoScreen';

export const photoRoutes = { ReelPhoto: { screen: ReelPhotoScreen } };
