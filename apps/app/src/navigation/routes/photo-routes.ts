import { ReelPhotoScreen } from '@/screens/photo/ReelPhotoScreen';

export const photoRoutes = { ReelPhoto: { screen: ReelPhotoScreen } };
