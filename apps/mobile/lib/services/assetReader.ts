export interface AssetReader {
  /** Returns the contents of a bundled file, given the value of its `require()` call. */
  readAsset(assetModule: number): Promise<ArrayBuffer>;
}
