import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** The content is read on demand, so that the caller can refuse a file by its size first. */
export type PickedFile = { name: string; byteCount: number; readBytes: () => Promise<Uint8Array> };

/** pickFile resolves to null when the user cancels. */
export type FilePicker = { pickFile: () => Promise<PickedFile | null> };

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // Ring-width files have no MIME type, so the picker admits every file.
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },
};
