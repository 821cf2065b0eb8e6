import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

export type ReportPrinter = { printToPdf: (html: string) => Promise<Uint8Array> };

const A4_POINTS = { width: 595, height: 842 };

export const deviceReportPrinter: ReportPrinter = {
  async printToPdf(html) {
    const file = new File((await printToFileAsync({ html, ...A4_POINTS })).uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },
};
