import { Asset } from 'expo-asset'
import { File } from 'expo-file-system'
import type { Graphics } from '../graphics'

export const graphics: Graphics = {
  // Skia is linked into the app and installs itself when it is imported.
  loadSkia: async () => undefined,
  async loadAssetBytes(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync()
    return new File(asset.localUri ?? asset.uri).bytes()
  },
}
