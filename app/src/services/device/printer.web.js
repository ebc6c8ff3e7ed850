const PIXELS_PER_POINT = 96 / 72;
const SHARPNESS = 3;

const loadPdfWriter = () => import('jspdf');

/** Fetches the PDF writer while there is a network, so that Share works without one. */
export function preparePrinter() {
  loadPdfWriter().catch(() => {});
}

let frame = null;

/** Lays the receipt out in a frame of its own. The frame stays until the next one, as printing may outlast the call. */
async function layOut({ html, width }) {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { srcdoc: html, ariaHidden: 'true', tabIndex: -1 });
  frame.style.cssText = `position: fixed; left: -9999px; border: 0; width: ${width}pt; height: 2000pt`;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  const height = Math.ceil(frame.contentDocument.body.getBoundingClientRect().height / PIXELS_PER_POINT) + 1;
  return { page: frame.contentDocument, height };
}

/** The browser draws the receipt, so every script that it has a font for comes out whole. */
async function pdfOf(receipt) {
  const { page, height } = await layOut(receipt);
  const [across, down] = [receipt.width, height].map((points) => Math.ceil(points * PIXELS_PER_POINT));
  const markup = new XMLSerializer().serializeToString(page.documentElement);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${across}" height="${down}"><foreignObject width="100%" height="100%">${markup}</foreignObject></svg>`;
  const image = Object.assign(new Image(), {
    src: `data:image/svg+xml,${encodeURIComponent(svg.toWellFormed())}`,
  });
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), {
    width: across * SHARPNESS,
    height: down * SHARPNESS,
  });
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);

  const { jsPDF } = await loadPdfWriter();
  const pdf = new jsPDF({ unit: 'pt', format: [receipt.width, height] }).setProperties({
    title: receipt.name,
  });
  pdf.addImage(canvas, 'PNG', 0, 0, receipt.width, height, undefined, 'FAST');
  return new File([pdf.output('blob')], `${receipt.name}.pdf`, { type: 'application/pdf' });
}

function download(file) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export async function shareReceipt(receipt) {
  const file = await pdfOf(receipt);
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  await navigator.share({ files: [file], title: receipt.name }).catch((error) => {
    if (error.name !== 'AbortError') download(file);
  });
}

export async function printReceipt(receipt) {
  const { page, height } = await layOut(receipt);
  if (receipt.roll) page.styleSheets[0].insertRule(`@page { size: ${receipt.width}pt ${height}pt }`);
  frame.contentWindow.print();
}
