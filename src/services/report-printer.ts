import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

export type ReportPrinter = { printToPdf: (html: string) => Promise<Uint8Array> };

const A4_POINTS = { width: 595, height: 842 };
/** For iOS only; Android takes its margins from the document's @page rule. */
const MARGIN_POINTS = { top: 45, right: 45, bottom: 51, left: 45 };

export const deviceReportPrinter: ReportPrinter = {
  async printToPdf(html) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS });
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },
};
