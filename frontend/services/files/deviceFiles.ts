import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedFile, TextFile } from './textFile';

/** The picker gives a copy in the app's cache, so releasing it leaves the student's file alone. */
export function openPicked({ uri }: DocumentPickerAsset): PickedFile {
  const file = new File(uri);
  return { file, release: () => file.delete() };
}

/** Opens the share sheet. The copy stays in the cache, as the chosen app may read it much later. */
export async function saveTextFile({ name, text }: TextFile, mimeType: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
