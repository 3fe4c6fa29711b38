import { formatCpf } from '../../domain/cpf';
import { formatDate, getBrasiliaDate } from '../../domain/dates';
import { formatMoney } from '../../domain/money';
import { formatBenefitNumber, formatVerificationCode } from '../../domain/statements/benefits';
import { t } from '../../i18n';
import type { PdfDocument } from '../../platform/documents';
import type { DeclarationRecord } from '../api/generated';
import { describeBenefitStatus, describeDeclaredPeriod } from '../describeStatement';
import { type Html, html } from './html';
import { buildPdfDocument, type Field, renderFields } from './layout';

function renderVerification({
  qrCode,
  verificationCode,
  verificationUrl,
}: DeclarationRecord): Html {
  return html`<section class="verification">
    <img src="${qrCode}" alt="${t('declarations.pdf.qrCode')}" />
    <div>
      <h2>${t('declarations.pdf.verifyTitle')}</h2>
      <p>${t('declarations.pdf.verifyInstructions')}</p>
      <p><b>${verificationUrl}</b></p>
      <p class="note">${t('declarations.code')}</p>
      <p class="code">${formatVerificationCode(verificationCode)}</p>
    </div>
  </section>`;
}

/** Uses only the record, so the document is the same whenever it is shared. */
export function buildDeclarationPdf(declaration: DeclarationRecord): PdfDocument {
  const { holderName, holderSocialName, holderCpf, benefitActive, benefitEndDate } = declaration;
  const holder = { fullName: holderName, socialName: holderSocialName, cpf: holderCpf };
  const issueDate = getBrasiliaDate(declaration.issuedAt);
  const period = describeDeclaredPeriod(declaration);
  const statement = t(
    benefitActive ? 'declarations.pdf.activeText' : 'declarations.pdf.endedText',
    {
      name: holderSocialName ?? holderName,
      cpf: formatCpf(holderCpf),
      period,
    },
  );
  const benefitFields: Field[] = [
    [t('declarations.pdf.kind'), declaration.benefitKind],
    [t('declarations.pdf.startDate'), formatDate(declaration.benefitStartDate)],
    [t('declarations.pdf.endDate'), benefitEndDate && formatDate(benefitEndDate)],
  ];
  const keyFields: Field[] = [
    [t('declarations.benefitNumber'), formatBenefitNumber(declaration.benefitNumber)],
    [t('declarations.monthlyAmount'), formatMoney(declaration.monthlyAmount)],
    [t('declarations.status'), describeBenefitStatus(benefitActive)],
  ];
  return buildPdfDocument(
    { holder, issueDate, dataDate: issueDate },
    {
      title: t('declarations.title'),
      fileNameSuffix: `${issueDate} ${declaration.verificationCode.slice(-4)}`,
      period,
      body: [
        html`<p class="statement">${statement}</p>`,
        renderFields(benefitFields),
        renderFields(keyFields, { areTotals: true }),
        renderVerification(declaration),
      ],
      note: t('declarations.pdf.asIssued'),
    },
  );
}
