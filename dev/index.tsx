// It installs the loader that `import()` needs in an exported build. A named import would be evaluated too late.
import 'expo';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { Asset } from 'expo-asset';

import { defineSetColorScheme } from './browser/colorScheme';
import { suppressEmulatedMouseEvents } from './browser/emulatedMouseEvents';
import { restrictWebGlToExpoGl } from './browser/expoGlRestrictions';
import { suppressFlingsOfGestureViews } from './browser/flings';
import { imitatePhoneViews } from './browser/phoneBehavior';
import { defineCurrentlyFocusedInput } from './browser/textInputState';

async function startBrowserPreview(): Promise<void> {
  restrictWebGlToExpoGl();
  defineCurrentlyFocusedInput();
  defineSetColorScheme();
  imitatePhoneViews();
  suppressEmulatedMouseEvents();
  suppressFlingsOfGestureViews();

  // Skia reads the CanvasKit global when it is imported, so the app is imported afterwards.
  const canvasKitAsset = Asset.fromModule(require('canvaskit-wasm/bin/full/canvaskit.wasm'));
  await LoadSkiaWeb({ locateFile: () => canvasKitAsset.uri });
  const { registerDevApp } = await import('./DevApp');
  registerDevApp();
}

void startBrowserPreview();
