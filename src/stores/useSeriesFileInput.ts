import { useState } from 'react';

import { MAXIMUM_FILE_SIZE_BYTES } from '@/domain/formats/limits';
import { createOversizedFile, loadSeriesFile, type SeriesFile } from '@/domain/import/series-file';

import { useAppState } from './app-context';

type SeriesFileInput = {
  text: string;
  setText: (text: string) => void;
  /** Resolves to null when the user cancels. */
  readPickedFile: () => Promise<SeriesFile | null>;
  readClipboard: () => Promise<SeriesFile>;
};

/** A native text input stalls on longer text, so such a paste is parsed without being shown. */
const MAXIMUM_EDITABLE_TEXT_LENGTH = 20_000;

/** The device side of a SeriesFileChooser. */
export function useSeriesFileInput(): SeriesFileInput {
  const { filePicker, clipboard } = useAppState().services;
  const [text, setText] = useState('');

  async function readPickedFile(): Promise<SeriesFile | null> {
    const pickedFile = await filePicker.pickFile();
    if (!pickedFile) return null;
    const { name, byteCount, readBytes } = pickedFile;
    if (byteCount > MAXIMUM_FILE_SIZE_BYTES) return createOversizedFile(name);
    return loadSeriesFile({ name, content: await readBytes() });
  }

  async function readClipboard(): Promise<SeriesFile> {
    const content = await clipboard.readText();
    if (content !== '' && content.length <= MAXIMUM_EDITABLE_TEXT_LENGTH) setText(content);
    return loadSeriesFile({ name: null, content });
  }

  return { text, setText, readPickedFile, readClipboard };
}
