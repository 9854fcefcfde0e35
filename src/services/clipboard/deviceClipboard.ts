import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from './Clipboard';

export const deviceClipboard: Clipboard = {
  getText: () => NativeClipboard.getString(),
  setText: (text) => NativeClipboard.setString(text),
};
