import Big from 'big.js';
import { http, HttpResponse, type RequestHandler } from 'msw';

import { groupPaymentsByMonth } from '../../src/domain/statements/payments';
import { takeLastMonths } from '../../src/domain/statements/references';
import type {
  BenefitRecord,
  LatestPayment,
  Statement,
  StatementEntry,
} from '../../src/services/api/generated';
import type { MemoryState } from '.';
import { buildUrl, createProblemResponse } from './support';

const DEFAULT_PAYMENT_MONTH_COUNT = 6;
const LOAN_MARGIN_PERCENT = '35';

export function createStatementsState() {
  return { benefits: [] as BenefitRecord[], statementEntries: [] as StatementEntry[] };
}

/** Newest first. */
function findEntries(state: MemoryState, benefit: BenefitRecord, type: string | null) {
  return state.statementEntries
    .filter((entry) => entry.benefitId === benefit.id && entry.type === type)
    .sort((left, right) => right.reference.localeCompare(left.reference));
}

function buildStatement(
  state: MemoryState,
  benefit: BenefitRecord,
  query: URLSearchParams,
): Statement {
  const type = query.get('type');
  const entries = findEntries(state, benefit, type);
  const [newest, oldest] = [entries.at(0)?.reference, entries.at(-1)?.reference];
  if (!newest || !oldest) {
    return { range: null, availableRange: null, entries: [], loanMargin: null };
  }

  const availableRange = { first: oldest, last: newest };
  const defaultFirst =
    type === 'benefit_payment'
      ? takeLastMonths(availableRange, DEFAULT_PAYMENT_MONTH_COUNT).first
      : newest;
  const range = { first: query.get('first') ?? defaultFirst, last: query.get('last') ?? newest };
  const marginAmount = new Big(benefit.monthlyAmount).times(LOAN_MARGIN_PERCENT).div(100);
  return {
    range,
    availableRange,
    entries: entries.filter(({ reference }) => reference >= range.first && reference <= range.last),
    loanMargin:
      type === 'payroll_loan'
        ? { percent: LOAN_MARGIN_PERCENT, amount: marginAmount.toFixed(2, Big.roundDown) }
        : null,
  };
}

function listLatestPayments(state: MemoryState): LatestPayment[] {
  return state.benefits
    .filter((benefit) => benefit.active)
    .flatMap((benefit) =>
      groupPaymentsByMonth(findEntries(state, benefit, 'benefit_payment'))
        .slice(0, 1)
        .map(({ month, netAmount, deductions }) => ({
          benefitId: benefit.id,
          benefitKind: benefit.kind,
          reference: month,
          netAmount,
          newDeductionCount: deductions.filter(({ meta }) => meta.isNew).length,
        })),
    );
}

export function createStatementsHandlers(state: MemoryState): RequestHandler[] {
  return [
    http.get(buildUrl('/benefits'), () => HttpResponse.json(state.benefits)),
    http.get(buildUrl('/statements/latest-payments'), () =>
      HttpResponse.json(listLatestPayments(state)),
    ),
    // The app always names a benefit, and reads contributions from /contribution-periods.
    http.get(buildUrl('/statements'), ({ request }) => {
      const query = new URL(request.url).searchParams;
      const benefit = state.benefits.find(({ id }) => id === query.get('benefitId'));
      return benefit
        ? HttpResponse.json(buildStatement(state, benefit, query))
        : createProblemResponse(404, 'not_found');
    }),
  ];
}
