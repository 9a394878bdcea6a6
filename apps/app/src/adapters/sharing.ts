import { shareAsync } from 'expo-sharing';

export type SharingAdapter = {
  /** Opens the share sheet with the PNG file at `uri`. */
  shareImage(uri: string, title: string): Promise<void>;
};

export const deviceSharing: SharingAdapter = {
  shareImage: (uri, title) =>
    shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title }),
};
