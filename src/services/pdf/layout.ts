/** The frame that all five documents share. */
import clsx from 'clsx';

import { formatCpf } from '../../domain/cpf';
import { formatDate } from '../../domain/dates';
import { formatBenefit } from '../../domain/statements/benefits';
import { t } from '../../i18n';
import type { PdfDocument } from '../../platform/documents';
import { lightTheme } from '../../theme/tokens';
import type { BenefitRecord, Profile } from '../api/generated';
import { type Html, html, type HtmlContent } from './html';
import { STYLES } from './styles';

const { primary, accent } = lightTheme.colors;
const LOGO = html`<svg width="36" height="36" viewBox="0 0 96 96" aria-hidden="true">
  <path
    d="M20 68V48a28 28 0 0 1 56 0v20"
    fill="none"
    stroke="${primary}"
    stroke-width="10"
    stroke-linecap="round"
  />
  <circle cx="48" cy="48" r="9" fill="${accent}" />
  <path d="M35 73a13 12 0 0 1 26 0z" fill="${primary}" />
</svg>`;

/** A field whose value is null is left out. */
export type Field = [label: string, value: string | null];

export interface Issuance {
  holder: Pick<Profile, 'fullName' | 'socialName' | 'cpf'>;
  issueDate: string;
  /** When the data was fetched, which offline may be before `issueDate`. */
  dataDate: string;
}

interface DocumentParts {
  title: string;
  /** What follows the title in the file name. */
  fileNameSuffix: string;
  benefit?: Pick<BenefitRecord, 'kind' | 'number'>;
  period: string;
  totals?: Field[];
  body: HtmlContent;
  note?: string;
}

export function renderFields(fields: Field[], { areTotals = false } = {}): Html {
  return html`<dl class="${clsx({ totals: areTotals })}">
    ${fields.map(
      ([label, value]) =>
        value !== null &&
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;
}

/** ASCII only, because some upload forms refuse accents and spaces. */
function buildFileName(text: string): string {
  const words = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .match(/[a-z0-9]+/gi);
  return `${words?.join('-')}.pdf`;
}

export function buildPdfDocument(
  { holder, issueDate, dataDate }: Issuance,
  { title, fileNameSuffix, benefit, period, totals, body, note }: DocumentParts,
): PdfDocument {
  const fields: Field[] = [
    [t('statements.pdf.holder'), holder.fullName],
    [t('statements.pdf.socialName'), holder.socialName],
    [t('statements.pdf.cpf'), formatCpf(holder.cpf)],
    [t('statements.benefit'), benefit ? formatBenefit(benefit) : null],
    [t('statements.pdf.period'), period],
    [t('statements.pdf.issueDate'), formatDate(issueDate)],
  ];
  const page = html`<!doctype html>
    <html lang="pt-BR">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLES}
      </head>
      <body>
        <header>
          <h1>${title}</h1>
          <div class="brand">${LOGO}${t('common.appName')}</div>
        </header>
        ${renderFields(fields)} ${totals && renderFields(totals, { areTotals: true })} ${body}
        <p class="note">
          ${note} ${t('statements.pdf.footer')}
          ${dataDate !== issueDate && t('statements.pdf.dataDate', { date: formatDate(dataDate) })}
        </p>
      </body>
    </html>`;
  return {
    fileName: buildFileName(`${title} ${fileNameSuffix} ${benefit?.number ?? ''}`),
    html: page.markup,
  };
}
