import Share from 'react-native-share';

import type { ShareSheet } from '../shared/services/ShareSheet';

export const shareSheet: ShareSheet = {
  shareFile: async ({ uri, fileName, mimeType }) => {
    await Share.open({ url: uri, filename: fileName, type: mimeType, failOnCancel: false });
  },
};
