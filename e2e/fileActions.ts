import type { AppPage } from './AppPage';

/** Presses controlName and answers the file picker that it opens. */
export async function pickFile(app: AppPage, controlName: RegExp, { name, text }: { name: string; text: string }) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.pressControls(controlName)]);
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

/** Until the next page load, reading a picked file never finishes, so its progress state stays on screen. */
export async function stallFileReads(app: AppPage) {
  await app.page.evaluate(() => {
    Blob.prototype.bytes = () => new Promise(() => undefined);
  });
}
