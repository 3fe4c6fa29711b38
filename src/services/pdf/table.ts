/**
 * A table with its header on every page. WebKit, which prints on iOS, does not repeat a `thead`,
 * so the rows are split here into one table for each page, by their estimated heights.
 */
import clsx from 'clsx';

import { type Html, html } from './html';

/** Heights are in points, and leave a tenth of the page for errors of the estimate. */
const PAGE_HEIGHT = 665;
const FIRST_PAGE_HEIGHT = 470;
const LINE_HEIGHT = 12;
const ROW_PADDING = 7;
const CHARACTERS_PER_WIDTH_PERCENT = 1;

export interface TableColumn {
  title: string;
  widthPercent: number;
  isNumeric?: boolean;
}

/** A text, or a text followed by details on lines of their own. */
export type TableCell = string | string[];

export interface TableRow {
  cells: TableCell[];
  style?: 'heading' | 'total';
}

/** Rows that stay on one page. */
export type RowGroup = TableRow[];

function estimateRowHeight({ cells }: TableRow, columns: TableColumn[]): number {
  const lineCounts = columns.map(({ widthPercent }, index) =>
    [cells[index] ?? '']
      .flat()
      .map((text) => Math.ceil(text.length / (widthPercent * CHARACTERS_PER_WIDTH_PERCENT)))
      .reduce((total, lineCount) => total + lineCount, 0),
  );
  return Math.max(...lineCounts) * LINE_HEIGHT + ROW_PADDING;
}

function splitIntoPages(groups: RowGroup[], columns: TableColumn[]): RowGroup[][] {
  let page: RowGroup[] = [];
  const pages = [page];
  let freeHeight = FIRST_PAGE_HEIGHT;
  for (const group of groups) {
    const height = group.reduce((total, row) => total + estimateRowHeight(row, columns), 0);
    if (height > freeHeight && page.length > 0) {
      page = [];
      pages.push(page);
      freeHeight = PAGE_HEIGHT;
    }
    page.push(group);
    freeHeight -= height;
  }
  return pages;
}

function renderRow({ cells, style }: TableRow, columns: TableColumn[]): Html {
  const renderedCells = columns.map(({ isNumeric }, index) => {
    const [text, ...details] = [cells[index]].flat();
    return html`<td class="${clsx({ numeric: isNumeric })}">
      ${text}${details.map((detail) => html`<div class="detail">${detail}</div>`)}
    </td>`;
  });
  return html`<tr class="${clsx(style)}">
    ${renderedCells}
  </tr>`;
}

export function renderTable(columns: TableColumn[], groups: RowGroup[]): Html[] {
  const headerCells = columns.map(
    ({ title, widthPercent, isNumeric }) =>
      html`<th class="${clsx({ numeric: isNumeric })}" style="${`width: ${widthPercent}%`}">
        ${title}
      </th>`,
  );
  return splitIntoPages(groups, columns).map(
    (page) =>
      html`<table>
        <thead>
          <tr>
            ${headerCells}
          </tr>
        </thead>
        ${page.map(
          (group) =>
            html`<tbody>
              ${group.map((row) => renderRow(row, columns))}
            </tbody>`,
        )}
      </table>`,
  );
}
