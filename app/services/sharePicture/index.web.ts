import type { Collage } from './collage';
import { paintInBrowser } from './paintInBrowser';

const DOWNLOAD_GRACE_MS = 60_000;

/** False where there is no sheet, or the browser will not open it any more because the tap was too long ago. */
async function openSheet(file: File): Promise<boolean> {
  if (!navigator.canShare?.({ files: [file] })) return false;
  return navigator.share({ files: [file] }).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );
}

function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

export async function sharePicture(collage: Collage, fileName: string): Promise<'shared' | 'downloaded'> {
  const file = new File([await paintInBrowser(collage)], fileName, { type: 'image/jpeg' });
  if (await openSheet(file)) return 'shared';
  download(file);
  return 'downloaded';
}
