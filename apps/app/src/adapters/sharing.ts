import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export type SharingAdapter = {
  /** Opens the share sheet with the PNG file at `uri`. */
  shareImage(uri: string, title: string): Promise<void>;
  /** Opens the share sheet with the CSV file at `uri`. */
  shareCsvFile(uri: string, title: string): Promise<void>;
  shareLink(url: string, text: string): Promise<void>;
};

export const deviceSharing: SharingAdapter = {
  shareImage: (uri, title) =>
    shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title }),
  shareCsvFile: (uri, title) =>
    shareAsync(uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text', dialogTitle: title }),
  async shareLink(url, text) {
    // Android ignores the separate `url` option.
    await Share.share({ message: `${text}\n${url}` });
  },
};
