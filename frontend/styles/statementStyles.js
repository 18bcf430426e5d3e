import { lightTheme } from './tokens';

const { text, secondaryText, accent, rentedSlot, freeSlot, border, page, warning, tints } =
  lightTheme;

/**
 * The PDF statement's style sheet. Each `.page` brings its own margins, because iOS and Android
 * treat `@page` margins differently. Rows have a fixed height so that a known number fits a page.
 * Nothing depends on a background colour, which a printer may omit.
 */
export const STATEMENT_CSS = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: none; }
body {
  margin: 0; color: ${text};
  font: 11px/15px -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  font-variant-numeric: tabular-nums;
}
h1, h2, p { margin: 0; }
.page { max-width: 794px; margin: 0 auto; padding: 52px 52px 0; }
.page + .page { page-break-before: always; break-before: page; }
.muted, footer { color: ${secondaryText}; }
.label, th {
  color: ${secondaryText}; font-size: 9px; font-weight: 700;
  letter-spacing: 0.6px; text-transform: uppercase;
}
.sample { color: ${warning}; font-weight: 700; }

header {
  display: flex; align-items: center; justify-content: space-between;
  margin-bottom: 20px; padding-bottom: 14px; border-bottom: 2px solid ${rentedSlot};
}
header p { text-align: right; }
.brand { display: flex; align-items: center; font-size: 19px; font-weight: 800; letter-spacing: -0.3px; }
.brand svg { margin-right: 9px; fill: ${rentedSlot}; }
.brand rect:first-child { fill: ${freeSlot}; }

h1 { font-size: 24px; line-height: 30px; letter-spacing: -0.5px; }
.business { margin-top: 10px; overflow-wrap: anywhere; }
.business b { font-size: 13px; }
.facts { display: flex; justify-content: space-between; margin: 14px 0 18px; }
.facts b { display: block; font-size: 12px; line-height: 18px; }
.tiles { display: flex; margin-bottom: 8px; }
.tile { flex: 1 1 auto; padding: 11px 12px; border: 1px solid ${border}; border-radius: 8px; }
.tile + .tile { margin-left: 8px; }
.tile b { display: block; font-size: 15px; line-height: 22px; white-space: nowrap; }
.tile:last-child { border-color: ${tints.accent.border}; background: ${tints.accent.fill}; color: ${accent}; }

h2 { padding: 9px 0 3px; font-size: 12px; }
table { width: 100%; border-collapse: collapse; }
tr { height: 27px; page-break-inside: avoid; break-inside: avoid; }
th, td { padding: 0 8px; border-bottom: 1px solid ${border}; text-align: right; white-space: nowrap; }
th { width: 13%; background: ${page}; }
th:nth-child(-n + 2), td:nth-child(-n + 2) { text-align: left; }
th:first-child { width: auto; }
.machines th:nth-child(2) { width: 8%; }
.payouts th { width: 20%; }
td:last-child { font-weight: 700; }
.name {
  display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden;
  line-height: 12px; white-space: normal; word-break: break-all;
}
.totals td { border-top: 2px solid ${text}; background: ${page}; font-weight: 700; }
td.empty { font-weight: 400; text-align: center; }

footer { margin-top: 16px; font-size: 9px; line-height: 13px; }
`;
