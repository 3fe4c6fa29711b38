import type { RootParams } from '../../navigation/types';
import type { ServiceScreen, ServiceTypeView } from '../../services/api/generated';

type Route = {
  [Name in keyof RootParams]: { name: Name; params: RootParams[Name] };
}[keyof RootParams];

const SCREEN_ROUTES: Record<ServiceScreen, Route> = {
  payments_statement: { name: 'Statements', params: { type: 'benefit_payment' } },
  income_tax_statement: { name: 'Statements', params: { type: 'income_tax' } },
  contribution_statement: { name: 'Statements', params: { type: 'contribution' } },
  loans_statement: { name: 'Statements', params: { type: 'payroll_loan' } },
  declaration: { name: 'Declarations', params: undefined },
  assessment_booking: { name: 'AssessmentBooking', params: undefined },
};

/** Returns the screen on which `service` starts. */
export function getServiceRoute({ code, screen, requiresPeriodReview }: ServiceTypeView): Route {
  if (screen) {
    return SCREEN_ROUTES[screen];
  }
  const params = { serviceCode: code };
  return requiresPeriodReview
    ? { name: 'RetirementApplication', params }
    : { name: 'RequestForm', params };
}
