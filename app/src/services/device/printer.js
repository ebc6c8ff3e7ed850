import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

/** The phone's own print and share services need no loading. */
export function preparePrinter() {}

/** Makes the PDF under the receipt's name. Android's print dialog ignores a page size, but keeps a PDF's. */
async function pdfOf({ html, name, width, height }) {
  const { uri } = await Print.printToFileAsync({ html, width, height });
  const named = new File(Paths.cache, `${name}.pdf`);
  if (named.exists) named.delete();
  await new File(uri).move(named);
  return named.uri;
}

export async function shareReceipt(receipt) {
  await Sharing.shareAsync(await pdfOf(receipt), { mimeType: 'application/pdf', dialogTitle: receipt.name });
}

export async function printReceipt(receipt) {
  const uri = await pdfOf(receipt);
  await Print.printAsync({ uri }).catch((error) => {
    // This is how iOS says that the user cancelled.
    if (!/did not complete/i.test(error.message)) throw error;
  });
}
