import type { PickedFile } from '../../src/services/FilePicker';

/** Opens the browser's file dialog. Resolves to null on cancel. */
export function selectBrowserFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {
              fileName: file.name,
              sizeBytes: file.size,
              readBytes: async () => new Uint8Array(await file.arrayBuffer()),
            }
          : null,
      );
    };
    input.click();
  });
}
