import { ReelPhotoScreen } from '@/screens/estimates/ReelPhotoScreen';

export const estimateRoutes = { ReelPhoto: { screen: ReelPhotoScreen } };
