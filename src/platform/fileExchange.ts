import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange, TextFile } from '../services/ports';

type MimeType = TextFile['mimeType'] | 'image/png';

const UNIFORM_TYPE_IDENTIFIERS: Record<MimeType, string> = {
  'application/json': 'public.json',
  'image/png': 'public.png',
  'text/csv': 'public.comma-separated-values-text',
};

function shareFile(uri: string, mimeType: MimeType): Promise<void> {
  return shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
}

/** On iOS, react-native-view-shot returns a path without a scheme. */
function toFileUri(pathOrUri: string): string {
  return pathOrUri.startsWith('/') ? `file://${pathOrUri}` : pathOrUri;
}

export function createFileExchange(): FileExchange {
  const exportDirectory = new Directory(Paths.cache, 'exports');

  return {
    shareImage: (pngUri) => shareFile(toFileUri(pngUri), 'image/png'),
    // The file outlives the call, because an Android app can read it after the share sheet closes.
    shareTextFile: async ({ name, mimeType, text }) => {
      const file = new File(exportDirectory, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      await shareFile(file.uri, mimeType);
    },
    pickFile: async () => {
      // File providers report differing MIME types for JSON, so a filter could hide a backup.
      const { canceled, result: file } = await File.pickFileAsync({ multipleFiles: false });
      return canceled ? null : { sizeBytes: file.size, readBytes: () => file.bytes() };
    },
    deleteSharedFiles: () =>
      new Promise((resolve) => {
        if (exportDirectory.exists) exportDirectory.delete();
        resolve();
      }),
  };
}
