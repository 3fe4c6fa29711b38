import { lightTheme } from '../../theme/tokens';
import { html } from './html';

const { colors } = lightTheme;

/** table.ts estimates heights from the cells' font size, line height and padding. */
export const STYLES = html`<style>
  @page {
    size: A4;
    margin: 40pt;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt sans-serif;
      color: ${colors.textSecondary};
    }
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
      9pt/12pt Roboto,
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding-bottom: 8pt;
    border-bottom: 2pt solid ${colors.primary};
    color: ${colors.primary};
  }
  h1 {
    font-size: 16pt;
    line-height: 20pt;
  }
  h2 {
    font-size: 11pt;
    line-height: 16pt;
    color: ${colors.primary};
  }
  .brand {
    display: flex;
    align-items: center;
    font-size: 13pt;
    font-weight: 700;
  }
  dl {
    display: flex;
    flex-wrap: wrap;
    margin: 8pt 0;
    break-inside: avoid;
  }
  dl div {
    width: 50%;
    padding: 3pt 12pt 3pt 0;
  }
  dt,
  .note,
  .detail {
    color: ${colors.textSecondary};
  }
  dd {
    font-size: 10pt;
    line-height: 14pt;
    font-weight: 700;
  }
  .totals {
    flex-wrap: nowrap;
    margin-bottom: 12pt;
    padding: 6pt 0 6pt 12pt;
    border-radius: 6pt;
    background: ${colors.tint};
  }
  .totals div {
    flex: 1;
  }
  .totals dd {
    font-size: 12pt;
    line-height: 16pt;
    color: ${colors.primary};
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  table + table {
    page-break-before: always;
  }
  tbody {
    break-inside: avoid;
  }
  th,
  td {
    padding: 3pt 5pt;
    text-align: left;
    vertical-align: top;
  }
  th {
    background: ${colors.primary};
    color: ${colors.onPrimary};
  }
  tbody tr:last-child td {
    border-bottom: 0.75pt solid ${colors.chart};
  }
  .numeric {
    text-align: right;
  }
  .heading td {
    padding-top: 10pt;
    font-weight: 700;
    color: ${colors.primary};
  }
  .total td {
    background: ${colors.page};
    font-weight: 700;
  }
  .note {
    margin-top: 10pt;
  }
  .statement {
    margin: 24pt 0 16pt;
    font-size: 12pt;
    line-height: 20pt;
  }
  .verification {
    display: flex;
    align-items: center;
    margin-top: 24pt;
    padding: 8pt;
    border: 1pt solid ${colors.primary};
    border-radius: 6pt;
    break-inside: avoid;
  }
  .verification img {
    flex: none;
    width: 120pt;
    margin-right: 12pt;
  }
  .code {
    font-size: 20pt;
    line-height: 26pt;
    font-weight: 700;
  }
</style>`;
