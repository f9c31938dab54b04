import { getDocumentAsync } from 'expo-document-picker';
import { ExplainedError } from '../explainedError';
import { openPicked } from './deviceFiles';
import type { TextFile } from './textFile';

interface Wanted {
  /** MIME types. */
  types: string[];
  maxBytes: number;
}

/** Null if the student cancels. A file that is too large is refused unread. */
export async function pickTextFile({ types, maxBytes }: Wanted): Promise<TextFile | null> {
  const { assets } = await getDocumentAsync({ type: types, base64: false });
  const asset = assets?.[0];
  if (!asset) return null;

  const { file, release } = openPicked(asset);
  try {
    if (file.size > maxBytes) {
      throw new ExplainedError(
        `This file is too large. The limit is ${Math.floor(maxBytes / 1e6)} MB.`,
      );
    }
    const text = await file.text().catch(() => {
      throw new ExplainedError('This file can’t be read as text. Save it as UTF-8 and try again.');
    });
    return { name: asset.name, text };
  } finally {
    release();
  }
}
