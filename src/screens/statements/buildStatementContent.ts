import { summarizeLoans } from '../../domain/statements/loans';
import type { BenefitRecord, StatementType } from '../../services/api/generated';
import { getToday } from '../../services/clock';
import { buildContributionsContent } from './contributionsContent';
import { buildIncomeTaxContent } from './incomeTaxContent';
import { buildLoansContent } from './loansContent';
import { buildPaymentsContent } from './paymentsContent';
import type { PdfBuilder, StatementContent } from './statementContent';
import type { StatementData } from './useStatement';

interface StatementSource extends StatementData {
  type: StatementType;
  benefit: BenefitRecord | undefined;
}

/** Returns undefined for a statement with no entries. */
export function buildStatementContent(
  { type, benefit, periods, statement }: StatementSource,
  shareDocument: (buildPdf: PdfBuilder) => void,
): StatementContent | undefined {
  if (type === 'contribution') {
    return periods?.length ? buildContributionsContent(periods, getToday()) : undefined;
  }
  if (!benefit || !statement?.range || statement.entries.length === 0) {
    return undefined;
  }

  const { range, entries, loanMargin } = statement;
  switch (type) {
    case 'benefit_payment':
      return buildPaymentsContent({ benefit, range, entries }, shareDocument);
    case 'income_tax':
      return buildIncomeTaxContent({ benefit, year: range.last, entries });
    case 'payroll_loan':
      return loanMargin
        ? buildLoansContent({
            benefit,
            month: range.last,
            summary: summarizeLoans(entries, loanMargin),
          })
        : undefined;
  }
}
