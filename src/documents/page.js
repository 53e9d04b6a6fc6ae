// The frame of every PDF. It carries the agency's name, and never the platform's.
import colors from '../constants/colors';
import { joinParts } from '../utils/text';
import html, { Html } from './html';

// Product sections use `box`, `row`, `grow`, `right`, `center`, `label`, `muted`, `large` and tables.
const STYLES = new Html(`
  @page { size: A4; margin: 12mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; }
  body { margin: 0 1px; color: ${colors.text}; font: 12px/1.45 -apple-system, Roboto, 'Noto Sans', Arial, sans-serif; overflow-wrap: anywhere; }
  h1, h2, p, ul { margin: 0; }
  h1 { font-size: 20px; line-height: 1.2; }
  h2 { margin: 14px 0 6px; color: ${colors.accentText}; font-size: 11px; letter-spacing: 1px; text-transform: uppercase; break-after: avoid; }
  ul { padding-left: 16px; color: ${colors.textMuted}; }
  header { padding-bottom: 14px; border-bottom: 3px solid ${colors.accent}; }
  footer { margin-top: 14px; padding-top: 10px; border-top: 1px solid ${colors.border}; break-inside: avoid; break-before: avoid; }
  table { width: 100%; border-collapse: collapse; }
  tr, .box, section { break-inside: avoid; }
  th { background: ${colors.background}; color: ${colors.textMuted}; font-size: 10px; letter-spacing: 0.5px; text-align: left; text-transform: uppercase; }
  th, td { padding: 4px 10px; border-bottom: 1px solid ${colors.border}; vertical-align: top; }
  .logo { max-width: 170px; max-height: 68px; }
  .row { display: flex; align-items: center; }
  .row > * + * { margin-left: 16px; }
  .top { align-items: flex-start; }
  .section { margin-top: 14px; }
  .inset { padding: 4px 10px; }
  .signature { margin-top: 28px; break-inside: avoid; }
  .signature .muted { margin-top: 36px; }
  .grow { flex: 1; }
  .right { text-align: right; }
  .center { text-align: center; }
  .nowrap { white-space: nowrap; }
  .lines { white-space: pre-line; }
  .muted { color: ${colors.textMuted}; }
  .label { color: ${colors.textMuted}; font-size: 10px; letter-spacing: 0.5px; text-transform: uppercase; }
  .term { width: 170px; }
  .time { width: 92px; }
  .lead { font-size: 14px; font-weight: 700; }
  .large { font-size: 20px; font-weight: 700; line-height: 1.25; }
  .box { margin-bottom: 8px; padding: 12px 14px; border: 1px solid ${colors.border}; border-radius: 10px; }
  .banner { margin-top: 14px; padding: 14px 16px; border-radius: 10px; background: ${colors.primary}; color: ${colors.textInverse}; }
  .banner .label { color: ${colors.accent}; }
  .total td { border-bottom: 0; font-size: 14px; font-weight: 700; }
`);

/** @returns {string} A whole HTML document. */
export default function renderPage({ branding, title, subtitle, body }) {
  const contactText = joinParts(branding.phone, branding.email);

  return String(html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${STYLES}
        </style>
      </head>
      <body>
        <header class="row">
          ${branding.logoDataUrl && html`<img class="logo" alt="" src="${branding.logoDataUrl}" />`}
          <div class="grow">
            <h1>${branding.name}</h1>
            <p class="muted">${branding.address}</p>
            <p class="muted">${contactText}</p>
            ${branding.invoiceHeader && html`<p class="lines muted">${branding.invoiceHeader}</p>`}
          </div>
          <div class="right nowrap">
            <p class="large">${title}</p>
            <p class="lines muted">${subtitle}</p>
          </div>
        </header>
        ${body}
        <footer class="center muted">For any help, contact ${joinParts(branding.name, contactText)}</footer>
      </body>
    </html>`);
}
