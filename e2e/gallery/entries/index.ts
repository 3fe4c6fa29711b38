import { accessEntries } from './access';
import { assessmentsEntries } from './assessments';
import { branchesEntries } from './branches';
import { declarationsEntries } from './declarations';
import { helpEntries } from './help';
import { homeEntries } from './home';
import { inboxEntries } from './inbox';
import { ombudsmanEntries } from './ombudsman';
import { profileEntries } from './profile';
import { requestsEntries } from './requests';
import { retirementEntries } from './retirement';
import { securityEntries } from './security';
import { statementsEntries } from './statements';

/** Every screen in every state. It drives the screenshots and the accessibility tests. */
export const GALLERY_ENTRIES = [
  ...accessEntries,
  ...assessmentsEntries,
  ...branchesEntries,
  ...declarationsEntries,
  ...helpEntries,
  ...homeEntries,
  ...inboxEntries,
  ...ombudsmanEntries,
  ...profileEntries,
  ...requestsEntries,
  ...retirementEntries,
  ...securityEntries,
  ...statementsEntries,
];
