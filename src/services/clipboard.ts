import { getStringAsync, setStringAsync } from 'expo-clipboard';

export type Clipboard = {
  readText: () => Promise<string>;
  writeText: (text: string) => Promise<unknown>;
};

export const deviceClipboard: Clipboard = {
  readText: () => getStringAsync(),
  writeText: (text) => setStringAsync(text),
};
