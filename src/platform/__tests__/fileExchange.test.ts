import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFileExchange } from '../fileExchange';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = createFileExchange();
const exportedFile = new File(Paths.cache, 'exports', 'history.csv');

function shareCsv(text: string): Promise<void> {
  return files.shareTextFile({ name: 'history.csv', mimeType: 'text/csv', text });
}

it.each(['/cache/card.png', 'file:///cache/card.png'])('shares %s as a file URI', async (uri) => {
  await files.shareImage(uri);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/card.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});

it('overwrites an earlier export of the same name and shares it', async () => {
  await shareCsv('first,export');
  await shareCsv('second');

  expect(await exportedFile.text()).toBe('second');
  expect(shareAsync).toHaveBeenLastCalledWith(exportedFile.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

it('deletes the exported files', async () => {
  await shareCsv('date,steps');

  await files.deleteSharedFiles();

  expect(exportedFile.exists).toBe(false);
});

it('returns null when the document picker is cancelled', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null } as never);

  expect(await files.pickFile()).toBeNull();
});

it('returns the size and the bytes of the picked file', async () => {
  const file = new File(Paths.cache, 'backup.json');
  file.create();
  file.write('{}');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: file } as never);

  const pickedFile = await files.pickFile();

  expect(pickedFile?.sizeBytes).toBe(2);
  expect(Array.from((await pickedFile?.readBytes()) ?? [])).toEqual([123, 125]);
});
