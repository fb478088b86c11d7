import { launchImageLibraryAsync } from 'expo-image-picker';

import { photoPicker } from '../../../src/services/adapters/photoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

test('pickPhoto resolves with a square image in base64', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ base64: '/9j/' }] });
  expect(await photoPicker.pickPhoto()).toBe('/9j/');
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      mediaTypes: ['images'],
      allowsEditing: true,
      aspect: [1, 1],
      base64: true,
    }),
  );
});

test('pickPhoto resolves with null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoPicker.pickPhoto()).toBeNull();
});
