import { accessRoutes } from '../screens/access/routes';
import { assessmentsRoutes } from '../screens/assessments/routes';
import { branchesRoutes } from '../screens/branches/routes';
import { declarationsRoutes } from '../screens/declarations/routes';
import { helpRoutes } from '../screens/help/routes';
import { inboxRoutes } from '../screens/inbox/routes';
import { ombudsmanRoutes } from '../screens/ombudsman/routes';
import { profileRoutes } from '../screens/profile/routes';
import { requestsRoutes } from '../screens/requests/routes';
import { retirementRoutes } from '../screens/retirement/routes';
import { securityRoutes } from '../screens/security/routes';
import { statementsRoutes } from '../screens/statements/routes';

export const signedOutRoutes = accessRoutes;

export const publicRoutes = helpRoutes;

export const signedInRoutes = {
  ...assessmentsRoutes,
  ...branchesRoutes,
  ...declarationsRoutes,
  ...inboxRoutes,
  ...ombudsmanRoutes,
  ...profileRoutes,
  ...requestsRoutes,
  ...retirementRoutes,
  ...securityRoutes,
  ...statementsRoutes,
};
