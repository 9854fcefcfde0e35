import { Share } from 'react-native';
import type { ShareSheet } from './ShareSheet';

export const deviceShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
