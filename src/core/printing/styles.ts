import { PAGE_MARGIN, PAPER_SIZES, type Paper } from '../base/services/printer';

const PREVIEW_GUTTER = 24;
const toPixels = (points: number) => Math.round((points * 4) / 3);

/** The width of the previewed sheet with its surround, in CSS pixels. */
export const previewWidth = (paper: Paper) =>
  toPixels(PAPER_SIZES[paper].width) + 2 * PREVIEW_GUTTER;

const cssString = (text: string) =>
  `"${Array.from(text, (character) => `\\${character.codePointAt(0)?.toString(16)} `).join('')}"`;

/** Widths are fluid and no page has a fixed height, since iOS and Android scale them differently. */
export function stylesheet(paper: Paper, accentColor: string, runningTitle: string): string {
  const { width, height } = PAPER_SIZES[paper];
  const accent = /^#[0-9a-f]{6}$/i.test(accentColor) ? accentColor : '#000000';
  const fonts = '-apple-system, Roboto, "Helvetica Neue", "Noto Sans", Arial, sans-serif';
  return `
@page {
  size: ${width}pt ${height}pt;
  margin: ${PAGE_MARGIN}pt;
  @bottom-left { content: ${cssString(runningTitle)}; font: 8pt ${fonts}; color: #666; }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 8pt ${fonts}; color: #666; white-space: nowrap; }
}
@media screen {
  html { background: #e6e0d7; }
  body {
    margin: ${PREVIEW_GUTTER}px !important; padding: ${PAGE_MARGIN}pt; min-height: ${height}pt;
    background: #fff; border: 1px solid #cfc8be;
  }
}
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: 100%; }
body { font: 10pt/1.45 ${fonts}; font-variant-ligatures: no-common-ligatures; color: #1d1a1c; overflow-wrap: anywhere; }
.text { white-space: pre-line; unicode-bidi: plaintext; text-align: left; }
a { color: ${accent}; }
.muted { color: #565053; }
h1 { font-size: 24pt; line-height: 1.1; color: ${accent}; }
h2 { font-size: 9pt; color: ${accent}; margin-bottom: 3pt; break-after: avoid; }

header { display: flex; justify-content: space-between; gap: 24pt; padding-bottom: 16pt; border-bottom: 2pt solid ${accent}; }
header img { display: block; max-width: 170pt; max-height: 60pt; margin-bottom: 10pt; }
.business { font-size: 13pt; font-weight: 700; }
.title { flex: none; max-width: 50%; text-align: right; }
.number { font-size: 12pt; font-weight: 600; margin-top: 3pt; }
.stamp { display: inline-block; margin-top: 8pt; padding: 2pt 9pt; border: 1.5pt solid; border-radius: 3pt; font-size: 12pt; font-weight: 700; color: #961a14; }
.stamp.good { color: #14532d; }

.columns { display: flex; gap: 24pt; margin-top: 18pt; break-inside: avoid; }
.columns > * { flex: 1; min-width: 0; }
.columns > .side { flex: 0 0 42%; }
section + section, .block { margin-top: 14pt; }
.pair { display: flex; justify-content: space-between; gap: 12pt; padding: 2pt 8pt; }
.pair > :last-child { flex: none; max-width: 64%; text-align: right; }
.pair.total { margin-top: 4pt; padding-top: 6pt; border-top: 1pt solid #1d1a1c; font-weight: 700; }
.pair.due { margin-top: 6pt; padding: 8pt; border-radius: 4pt; background: ${accent}; color: #fff; font-size: 12pt; font-weight: 700; }

table { width: 100%; margin-top: 22pt; border-collapse: collapse; }
th { background: ${accent}14; color: ${accent}; font-size: 9pt; text-align: left; }
th, td { padding: 6pt 8pt; vertical-align: top; }
td { border-bottom: 0.5pt solid #d9d4d6; }
tr { break-inside: avoid; }
tr.long { break-inside: auto; }
.figure { width: 1%; padding-left: 14pt; text-align: right; white-space: nowrap; }
.tight { width: 1%; white-space: nowrap; }

.pay { display: flex; gap: 12pt; }
.pay svg { flex: none; width: 84pt; height: 84pt; }
.signature { break-inside: avoid; }
.signature svg { display: block; width: 160pt; height: 80pt; margin-bottom: 3pt; border-bottom: 0.5pt solid #1d1a1c; }
`;
}
