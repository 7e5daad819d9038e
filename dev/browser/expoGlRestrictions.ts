const UNIMPLEMENTED_METHOD_NAMES = [
  'compressedTexImage2D',
  'fenceSync',
  'getBufferSubData',
  'renderbufferStorageMultisample',
] as const;

/** Makes the WebGL methods that expo-gl lacks throw, so that browser tests detect their use. */
export function restrictWebGlToExpoGl(): void {
  for (const methodName of UNIMPLEMENTED_METHOD_NAMES) {
    const method = WebGL2RenderingContext.prototype[methodName];
    WebGL2RenderingContext.prototype[methodName] = function (
      this: WebGL2RenderingContext,
      ...parameters: unknown[]
    ) {
      // Only expo-gl's contexts have endFrameEXP. Skia does not use expo-gl on a phone.
      if ('endFrameEXP' in this) {
        throw new Error(`expo-gl does not implement ${methodName}`);
      }
      return Reflect.apply(method, this, parameters);
    };
  }
}
