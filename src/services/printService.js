import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAGE_MARGIN_POINTS } from '../config/print';

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;

// iOS takes its margins from this option, and Android from the document's @page rule.
const IOS_MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

/**
 * Prints `html`, a result of the `html` tag, to a PDF and opens the share sheet. `fileName` ends in ".pdf".
 * If `signal` is aborted during printing, the share sheet stays closed.
 */
export const sharePdf = async ({ html, fileName, signal }) => {
  const { uri } = await printToFileAsync({ html: String(html), margins: IOS_MARGINS });
  const namedFile = new File(Paths.cache, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
  await new File(uri).move(namedFile, { overwrite: true });
  if (signal?.aborted) return;
  await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName });
};
