import type { RouteTable } from '../../navigation/routeTable';
import { RetirementApplicationScreen } from './RetirementApplicationScreen';
import { RetirementCalculatorScreen } from './RetirementCalculatorScreen';

export type RetirementParams = {
  RetirementCalculator: undefined;
  RetirementApplication: { serviceCode?: string } | undefined;
};

export const retirementRoutes: RouteTable<RetirementParams> = {
  RetirementCalculator: { component: RetirementCalculatorScreen, path: 'retirement' },
  RetirementApplication: { component: RetirementApplicationScreen, path: 'retirement/application' },
};
