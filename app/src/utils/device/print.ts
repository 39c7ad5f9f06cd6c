import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// In points. Only iOS reads these; Android goes by the page's own style.
const margins = { top: 45, right: 45, bottom: 45, left: 45 };

let shared: File | undefined;

/** Opens the system's print dialog for a page. */
export async function printPage(html: string): Promise<void> {
  await printAsync({ html, margins }).catch((error: { code?: string }) => {
    // iOS reports a closed dialog as an error.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

/** Hands a page to the share sheet as a PDF. A browser cannot. */
export const sharePdf: ((name: string, html: string) => Promise<void>) | null = async (name, html) => {
  const { uri } = await printToFileAsync({ html, margins });
  forgetPrinted();
  shared = new File(Paths.cache, `${name}.pdf`);
  await new File(uri).move(shared, { overwrite: true });
  await shareAsync(shared.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
};

/** Android's receiving app reads the file after the sheet has closed, so it cannot be deleted any sooner. */
export function forgetPrinted(): void {
  if (shared?.exists) shared.delete();
}
