import * as Clipboard from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

export const sharing = {
  copyText: (text) => Clipboard.setStringAsync(text),
  shareText: (message) => Share.share({ message }),
  /** @param {{fileName: string, mimeType: string, content: string, encoding?: 'utf8'|'base64'}} file */
  async shareFile({ fileName, mimeType, content, encoding = 'utf8' }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content, { encoding });
    await Sharing.shareAsync(file.uri, { mimeType });
  },
};
