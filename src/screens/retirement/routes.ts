import type { RouteTable } from '../../navigation/routeTable';
import { RetirementApplicationScreen } from './RetirementApplicationScreen';
import { RetirementCalculatorScreen } from './RetirementCalculatorScreen';
import { RetirementPeriodReviewScreen } from './RetirementPeriodReviewScreen';
import { RetirementRulesScreen } from './RetirementRulesScreen';
import { SimulatedPeriodScreen } from './SimulatedPeriodScreen';

export type RetirementParams = {
  RetirementCalculator: undefined;
  RetirementRules: undefined;
  /** Without `periodId`, the screen adds a period. */
  SimulatedPeriod: { periodId: string } | undefined;
  RetirementApplication: { serviceCode?: string } | undefined;
  RetirementPeriodReview: { serviceCode: string };
};

export const retirementRoutes: RouteTable<RetirementParams> = {
  RetirementCalculator: { component: RetirementCalculatorScreen, path: 'retirement' },
  RetirementRules: { component: RetirementRulesScreen, path: 'retirement/rules' },
  SimulatedPeriod: { component: SimulatedPeriodScreen },
  RetirementApplication: { component: RetirementApplicationScreen, path: 'retirement/application' },
  RetirementPeriodReview: { component: RetirementPeriodReviewScreen },
};
