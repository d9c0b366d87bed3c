import { colors, levelTones, tones } from '../../constants/theme';
import { html, quoteCssString } from './html';

function buildToneRule(className, { color, containerColor }) {
  return `.${className} { color: ${color}; background: ${containerColor}; }`;
}

const TONE_RULES = [
  ...Object.entries(tones).map(([name, tone]) => buildToneRule(`tone-${name}`, tone)),
  ...levelTones.map((tone, level) => buildToneRule(`level-${level}`, tone)),
];

export const REPORT_STYLESHEET = html`
  <style>
    @page {
      margin: 48pt;
    }
    * {
      box-sizing: border-box;
      margin: 0;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    body {
      color: ${colors.text};
      font:
        10pt/1.4 -apple-system,
        Roboto,
        Helvetica,
        Arial,
        sans-serif;
      overflow-wrap: anywhere;
    }
    header {
      padding-bottom: 10pt;
      border-bottom: 2pt solid ${colors.primary};
    }
    h1 {
      margin: 4pt 0 2pt;
      font-size: 22pt;
      line-height: 1.2;
    }
    h2 {
      margin: 16pt 0 4pt;
      font-size: 12.5pt;
      break-after: avoid;
    }
    table {
      width: 100%;
      border-collapse: collapse;
      table-layout: fixed;
    }
    tr {
      break-inside: avoid;
    }
    th,
    td {
      padding: 4pt 8pt 4pt 0;
      border-bottom: 0.75pt solid ${colors.divider};
      text-align: left;
      vertical-align: baseline;
    }
    th {
      border-bottom-color: ${colors.outline};
      color: ${colors.textMuted};
      font-size: 8.5pt;
    }
    .masthead {
      display: flex;
      justify-content: space-between;
      gap: 24pt;
      color: ${colors.primaryText};
      font-weight: 700;
    }
    .masthead :first-child {
      flex: none;
      letter-spacing: 0.08em;
      text-transform: uppercase;
    }
    .muted {
      color: ${colors.textMuted};
    }
    .caption {
      color: ${colors.textMuted};
      font-size: 8.5pt;
    }
    .notice {
      margin: 10pt 0;
    }
    .legend {
      margin-top: 4pt;
    }
    .tiles {
      display: flex;
      gap: 8pt;
    }
    .tile {
      flex: 1;
      padding: 9pt 12pt;
      border-radius: 8pt;
    }
    .tile strong {
      display: block;
      font-size: 20pt;
      line-height: 1.2;
    }
    .level {
      display: inline-block;
      width: 14pt;
      margin-right: 3pt;
      border-radius: 4pt;
      font-weight: 700;
      text-align: center;
    }
    .note {
      white-space: pre-wrap;
    }
  </style>
  <style>
    ${TONE_RULES}
  </style>
`;

/** Prints `text` and the page number on every page, where the engine supports margin boxes. */
export function renderPageFooter(text) {
  return html`<style>
    @page {
      color: ${colors.textMuted};
      font: 8pt sans-serif;
      @bottom-left {
        content: ${quoteCssString(text)};
      }
      @bottom-right {
        content: counter(page) ' / ' counter(pages);
      }
    }
  </style>`;
}
