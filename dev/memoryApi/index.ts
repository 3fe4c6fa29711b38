/** An in-memory stand-in for the server, as msw handlers. Jest and the gallery run against it. */
import { http } from 'msw';

import { createAccessHandlers, createAccessState } from './access';
import { createAssessmentsHandlers, createAssessmentsState } from './assessments';
import { createBranchesHandlers, createBranchesState } from './branches';
import { createCatalogueHandlers, createCatalogueState } from './catalogue';
import { createDeclarationsHandlers, createDeclarationsState } from './declarations';
import { createFaultHandler, type Fault } from './faults';
import { createInboxHandlers, createInboxState } from './inbox';
import { createOmbudsmanHandlers, createOmbudsmanState } from './ombudsman';
import { createProfileHandlers, createProfileState } from './profile';
import { createRequestsHandlers, createRequestsState } from './requests';
import { createRetirementHandlers, createRetirementState } from './retirement';
import { createSecurityHandlers, createSecurityState } from './security';
import { createStatementsHandlers, createStatementsState } from './statements';
import { buildUrl } from './support';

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
  const routes = [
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
  ];
  const requestedPaths: string[] = [];
  const recordingHandler = http.all(buildUrl('/*'), ({ request }) => {
    requestedPaths.push(request.url.slice(buildUrl('').length));
  });
  let currentFault: Fault | undefined;
  return {
    state,
    /** The path and query of every call received, oldest first. */
    requestedPaths,
    setFault: (fault: Fault | undefined) => {
      currentFault = fault;
    },
    handlers: [recordingHandler, createFaultHandler(() => currentFault, routes), ...routes],
  };
}

export type MemoryState = ReturnType<typeof createState>;
export type MemoryApi = ReturnType<typeof createMemoryApi>;
