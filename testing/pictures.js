import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Given the bytes, the decoder does not ask a CDN for them.
const wasmBinary = readFileSync(
  createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'),
);
prepareZXingModule({ overrides: { wasmBinary } });

/** The QR in a PNG or in pixels, as `{text, version, ecLevel}`. */
export async function decodeQr(picture) {
  const [found] = await readBarcodes(picture, { formats: ['QRCode'] });
  return found;
}

/** A PDF as a thermal printer would put it on paper: its first page at 203 dpi in pure black and white. */
export async function thermalPrint(pdf) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdf);
  const page = document.getPage(0);
  const [pages, text] = [document.getPageCount(), page.getText()];
  const { data, width, height } = await page.render({ scale: 203 / 72, render: 'bitmap' });
  const dots = Uint8ClampedArray.from(data, (_, at) =>
    at % 4 === 3 || data[at - (at % 4) + 1] >= 128 ? 255 : 0,
  );
  document.destroy();
  return {
    pages,
    text,
    millimetres: (width / 203) * 25.4,
    code: (await decodeQr({ data: dots, width, height }))?.text,
  };
}
