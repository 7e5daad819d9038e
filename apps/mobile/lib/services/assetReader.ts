/** Bundled files. An `assetModule` is the value of a file's `require()` call. */
export interface AssetReader {
  /** Returns a URI that three's loaders can read. */
  getAssetUri(assetModule: number): Promise<string>;
  readAsset(assetModule: number): Promise<ArrayBuffer>;
}
