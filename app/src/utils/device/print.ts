import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Paper } from '../format/paper';
import { fileToShare } from './sharedFile';

export { forgetSharedFile as forgetPrinted } from './sharedFile';

// A page's size in points. Only iOS reads these; Android goes by the page's own style.
const margins = { top: 45, right: 45, bottom: 45, left: 45 };

/** Opens the system's print dialog for a page. */
export async function printPage(html: string, paper: Paper): Promise<void> {
  await printAsync({ html, margins, ...paper }).catch((error: { code?: string }) => {
    // iOS reports a closed dialog as an error.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

type SharePdf = (name: string, html: string, paper: Paper) => Promise<void>;

/** Hands a page to the share sheet as a PDF. A browser cannot. */
export const sharePdf: SharePdf | null = async (name, html, paper) => {
  const { uri } = await printToFileAsync({ html, margins, ...paper });
  const named = fileToShare(`${name}.pdf`);
  await new File(uri).move(named, { overwrite: true }).catch((error: unknown) => {
    new File(uri).delete();
    throw error;
  });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
};
