import type initializeCanvasKit from 'canvaskit-wasm';

/** Defined by canvaskit.js. */
declare const CanvasKitInit: typeof initializeCanvasKit;

/** metro.config.js copies the files here. */
const BASE_PATH = '/canvaskit/dist';

function loadScript(url: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = url;
    script.onload = () => resolve();
    script.onerror = () => reject(new Error(`script ${url} failed to load`));
    document.head.append(script);
  });
}

/**
 * Sets the CanvasKit global that Skia needs in a browser, from the server that serves the app. Skia's own LoadSkiaWeb
 * imports Node's fs module, with which the dev entry would not bundle for a phone.
 */
export async function loadCanvasKit(): Promise<void> {
  await loadScript(`${BASE_PATH}/canvaskit.js`);
  const CanvasKit = await CanvasKitInit({ locateFile: (fileName) => `${BASE_PATH}/${fileName}` });
  Object.assign(globalThis, { CanvasKit });
}
