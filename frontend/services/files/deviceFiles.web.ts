import type { DocumentPickerAsset } from 'expo-document-picker';
import { MINUTE } from '@foredue/core/time/units';
import type { PickedFile, TextFile } from './textFile';

export function openPicked({ file, uri }: DocumentPickerAsset): PickedFile {
  return { file: file!, release: () => URL.revokeObjectURL(uri) };
}

export function saveTextFile({ name, text }: TextFile, mimeType: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // A browser gives no sign of when the download has begun.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
  return Promise.resolve();
}
