import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

// Skia's modules read the CanvasKit global during import, so the app is imported after it loads.
async function startPreview(): Promise<void> {
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  const { Preview } = await import('./Preview');
  registerRootComponent(Preview);
}

void startPreview();
