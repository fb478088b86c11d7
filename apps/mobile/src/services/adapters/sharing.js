import * as Clipboard from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

// A file outlives its share sheet, because the receiving Android app can read it later.
const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

export const sharing = {
  copyText: (text) => Clipboard.setStringAsync(text),
  shareText: (message) => Share.share({ message }),
  /** @param {{fileName: string, mimeType: string, content: string, encoding?: 'utf8'|'base64'}} file */
  async shareFile({ fileName, mimeType, content, encoding = 'utf8' }) {
    const file = new File(getSharedDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content, { encoding });
    await Sharing.shareAsync(file.uri, { mimeType });
  },
  async deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
