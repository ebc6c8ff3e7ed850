import escape from 'escape-html';
import QRCode from 'qrcode';
import { groupCode, ticketNumber } from '@fleet-ticketing/rules/ticketCode';
import { PRINT } from '../../core/palette.js';

/** Paper widths in points, as the print services take them. */
export const PAPERS = { roll58: 164, roll80: 227, sheet: 595 };
const SHEET_HEIGHT = 842;
const QUIET_MODULES = 4;
const QR_POINTS = 117;
const FONT_POINTS = 9;
const LINE_POINTS = 13;
// A 58 mm roll prints 48 mm of its width.
const MARGIN_POINTS = 14;

function qrSvg(code) {
  const { size, data } = QRCode.create(code, { errorCorrectionLevel: 'Q' }).modules;
  const path = Array.from(data, (dark, at) =>
    dark ? `M${at % size} ${Math.floor(at / size)}h1v1h-1z` : '',
  ).join('');
  const box = `${-QUIET_MODULES} ${-QUIET_MODULES} ${size + 2 * QUIET_MODULES} ${size + 2 * QUIET_MODULES}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${box}" shape-rendering="crispEdges"><path d="${path}"/></svg>`;
}

/** The receipt's text, as `[style, text, value?]` lines above and below the QR. */
function linesOf({ ticket, company, conductor, format, t }) {
  return {
    above: [
      ['title', company.name],
      ['centre', ticket.routeName],
      ...(ticket.status === 'voided' ? [['stamp', t('receipt.voided')]] : []),
      ['ruled', t('ticket.issued'), format.dateTime(ticket.issuedAt)],
      ['pair', t('ticket.conductor'), conductor],
      ['ruled', ticket.fareProduct],
      ['pair', `${ticket.quantity} × ${format.money(ticket.unitPrice)}`, format.money(ticket.total)],
      ['ruled total', t('ticket.total'), format.money(ticket.total)],
      ['pair', t('ticket.method'), format.method(ticket.paymentMethod)],
      ['pair', t('ticket.validUntil'), format.dateTime(ticket.validUntil)],
    ],
    below: [['code', groupCode(ticket.qrPayload)]],
  };
}

const lineHtml = ([style, ...texts]) =>
  `<p class="${style}">${texts.map((text) => `<span dir="auto">${escape(text)}</span>`).join('')}</p>`;

/** A print service does not fit a page to its content, so the height is reckoned, on the generous side. */
function heightOf(lines, width) {
  const ems = (text) =>
    [...text].reduce((sum, letter) => sum + (letter.codePointAt(0) > 0x2e7f ? 1.2 : 0.75), 0);
  const rows = ([style, ...texts]) => {
    const scale = ['title', 'stamp'].includes(style) ? 1.35 : 1;
    return scale * Math.ceil((ems(texts.join('  ')) * FONT_POINTS * scale) / (width - 2 * MARGIN_POINTS));
  };
  const text = lines.reduce((sum, line) => sum + rows(line) * LINE_POINTS, 0);
  return Math.ceil(text + QR_POINTS + 4 * MARGIN_POINTS);
}

const STYLE = `
@page { margin: 0 }
body { margin: 0; background: ${PRINT.paper}; color: ${PRINT.ink}; font: ${FONT_POINTS}pt/${LINE_POINTS}pt sans-serif }
main { box-sizing: border-box; max-width: ${PAPERS.roll80}pt; margin: 0 auto; padding: ${MARGIN_POINTS}pt }
p { display: flex; flex-wrap: wrap; column-gap: 6pt; margin: 0; overflow-wrap: anywhere }
span + span { margin-left: auto; text-align: right }
.title, .centre, .stamp, .code { justify-content: center; text-align: center }
.title, .stamp { font-size: 12pt; line-height: 16pt }
.title, .stamp, .total, .code { font-weight: bold }
.stamp { border: 1.5pt solid; margin-top: 4pt }
.ruled { border-top: 0.75pt dashed; margin-top: 4pt; padding-top: 4pt }
.code { font-family: monospace }
svg { display: block; width: ${QR_POINTS}pt; height: ${QR_POINTS}pt; margin: 2pt auto 0; break-inside: avoid }`;

/**
 * The one receipt template, for Share and Print on every platform.
 * @param {object} facts `{ticket, company, conductor, format, t}`
 * @param {string} paper a key of PAPERS
 * @returns {{html: string, name: string, roll: boolean, width: number, height: number}} `name` is the file's, without ".pdf"
 */
export function buildReceipt(facts, paper) {
  const { above, below } = linesOf(facts);
  const { ticket, company, format, t } = facts;
  const name =
    `${company.name.slice(0, 40)} ${t('receipt.name')} TK${ticketNumber(ticket.id)} ${format.isoDay(ticket.issuedAt)}`
      // eslint-disable-next-line no-control-regex
      .replace(/[\\/:*?"<>|#%.\u0000-\u001f\ud800-\udfff]/g, ' ')
      .replace(/\s+/g, ' ')
      .trim();
  const body = [...above.map(lineHtml), qrSvg(ticket.qrPayload), ...below.map(lineHtml)].join('');
  const html =
    `<!DOCTYPE html><html><head><meta charset="utf-8"><meta name="viewport" content="width=device-width">` +
    `<title>${escape(name)}</title><style>${STYLE}</style></head><body><main>${body}</main></body></html>`;
  const width = PAPERS[paper];
  const roll = paper !== 'sheet';
  return { html, name, roll, width, height: roll ? heightOf([...above, ...below], width) : SHEET_HEIGHT };
}
