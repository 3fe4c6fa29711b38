/** An in-memory stand-in for the server, as msw handlers. Jest and the gallery run against it. */
import { createAccessHandlers, createAccessState } from './access';
import { createAssessmentsHandlers, createAssessmentsState } from './assessments';
import { createBranchesHandlers, createBranchesState } from './branches';
import { createCatalogueHandlers, createCatalogueState } from './catalogue';
import { createDeclarationsHandlers, createDeclarationsState } from './declarations';
import { createInboxHandlers, createInboxState } from './inbox';
import { createOmbudsmanHandlers, createOmbudsmanState } from './ombudsman';
import { createProfileHandlers, createProfileState } from './profile';
import { createRequestsHandlers, createRequestsState } from './requests';
import { createRetirementHandlers, createRetirementState } from './retirement';
import { createSecurityHandlers, createSecurityState } from './security';
import { createStatementsHandlers, createStatementsState } from './statements';
import { createFaultHandler, type Fault } from './faults';

function createState() {
  return {
    ...createAccessState(),
    ...createAssessmentsState(),
    ...createBranchesState(),
    ...createCatalogueState(),
    ...createDeclarationsState(),
    ...createInboxState(),
    ...createOmbudsmanState(),
    ...createProfileState(),
    ...createRequestsState(),
    ...createRetirementState(),
    ...createSecurityState(),
    ...createStatementsState(),
  };
}

export function createMemoryApi() {
  const state = createState();
  let currentFault: Fault | undefined;
  return {
    state,
    setFault: (fault: Fault | undefined) => {
      currentFault = fault;
    },
    handlers: [
      createFaultHandler(() => currentFault),
      ...createAccessHandlers(state),
      ...createAssessmentsHandlers(state),
      ...createBranchesHandlers(state),
      ...createCatalogueHandlers(state),
      ...createDeclarationsHandlers(state),
      ...createInboxHandlers(state),
      ...createOmbudsmanHandlers(state),
      ...createProfileHandlers(state),
      ...createRequestsHandlers(state),
      ...createRetirementHandlers(state),
      ...createSecurityHandlers(state),
      ...createStatementsHandlers(state),
    ],
  };
}

export type MemoryState = ReturnType<typeof createState>;
export type MemoryApi = ReturnType<typeof createMemoryApi>;
