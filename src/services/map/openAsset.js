import { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';

/** Opens a bundled asset for reading. Android keeps assets inside the APK, so expo-asset first copies it to a file. */
export const openAsset = async (assetModule) => {
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  const file = new File(localUri);

  return {
    readText: () => file.text(),
    readBytes: async (offset, length) => {
      // The default mode also asks for write access, which iOS refuses inside the app bundle.
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
};
