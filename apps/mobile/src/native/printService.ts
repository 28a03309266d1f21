import { Orientation, printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PAGE_HEIGHT, PAGE_WIDTH } from '../reports/layout/metrics';
import type { PrintService } from '../services';
import { adoptCacheFile, fileStore } from './fileStore';

async function renderPdf(html: string, fileName: string): Promise<string> {
  // Android's WebView otherwise applies the system font scale, and text would overflow the computed rows.
  const { uri } = await printToFileAsync({ html, width: PAGE_WIDTH, height: PAGE_HEIGHT, textZoom: 100 });
  return fileStore.getUri(adoptCacheFile(uri, fileName));
}

export const printService: PrintService = {
  async printHtml(html) {
    const uri = await renderPdf(html, 'report.pdf');
    await printAsync({ uri, orientation: Orientation.landscape }).catch((error: { code?: string }) => {
      // iOS rejects with this code when the user closes the print dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },
  async sharePdf(html, fileName) {
    await shareAsync(await renderPdf(html, fileName), { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
