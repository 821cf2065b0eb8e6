import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** `name` must be a safe file name without a path. */
export type SharedFile = { name: string; mimeType: string; bytes: Uint8Array };

/** shareFile rejects when the device cannot share. */
export type FileSharer = { shareFile: (file: SharedFile) => Promise<void> };

export const deviceFileSharer: FileSharer = {
  async shareFile({ name, mimeType, bytes }) {
    // The receiving app may read the file after the sheet closes, so the next share removes it.
    const directory = new Directory(Paths.cache, 'exports');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, name);
    await file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
