import type { FileExchange, PickedFile, TextFile } from '../../src/services/ports';

export class FakeFiles implements FileExchange {
  /** The files passed to the share sheet since the last `deleteSharedFiles`, oldest first. */
  sharedFiles: TextFile[] = [];
  readonly sharedImageUris: string[] = [];
  private nextPickedFile: PickedFile | null = null;

  /** Sets the result of the next `pickFile`. Without it, the user cancels. */
  setNextPickedFile(content: string | Uint8Array, sizeBytes?: number): void {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.nextPickedFile = {
      sizeBytes: sizeBytes ?? bytes.length,
      readBytes: () => Promise.resolve(bytes),
    };
  }

  shareImage(pngUri: string): Promise<void> {
    this.sharedImageUris.push(pngUri);
    return Promise.resolve();
  }

  shareTextFile(file: TextFile): Promise<void> {
    this.sharedFiles.push(file);
    return Promise.resolve();
  }

  pickFile(): Promise<PickedFile | null> {
    const file = this.nextPickedFile;
    this.nextPickedFile = null;
    return Promise.resolve(file);
  }

  deleteSharedFiles(): Promise<void> {
    this.sharedFiles = [];
    return Promise.resolve();
  }
}
