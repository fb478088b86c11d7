import { launchImageLibraryAsync } from 'expo-image-picker';

export const photoPicker = {
  /**
   * Opens the system's picker, which needs no permission. Resolves with the cropped photo in
   * base64, which is JPEG also for a HEIC original, or with null if the user cancels.
   */
  async pickPhoto() {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsEditing: true,
      aspect: [1, 1],
      quality: 0.7,
      base64: true,
    });
    return result.canceled ? null : result.assets[0].base64;
  },
};
