export interface Graphics {
  /** Must resolve before a module that imports Skia is loaded with `import()`. */
  loadSkia(): Promise<void>
  /** Reads a bundled asset, such as a font, given the value of its import. */
  loadAssetBytes(assetModule: number | string): Promise<Uint8Array>
  /** Draws the characters that Inter lacks, on a host whose Skia has no system fonts. */
  fallbackFontAsset?: number
}
