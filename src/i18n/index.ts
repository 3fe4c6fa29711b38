import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import access from './pt-BR/access.json';
import assessments from './pt-BR/assessments.json';
import branches from './pt-BR/branches.json';
import common from './pt-BR/common.json';
import crash from './pt-BR/crash.json';
import declarations from './pt-BR/declarations.json';
import fieldErrors from './pt-BR/fieldErrors.json';
import help from './pt-BR/help.json';
import home from './pt-BR/home.json';
import inbox from './pt-BR/inbox.json';
import ombudsman from './pt-BR/ombudsman.json';
import profile from './pt-BR/profile.json';
import requests from './pt-BR/requests.json';
import retirement from './pt-BR/retirement.json';
import security from './pt-BR/security.json';
import services from './pt-BR/services.json';
import session from './pt-BR/session.json';
import statements from './pt-BR/statements.json';

const translation = {
  access,
  assessments,
  branches,
  common,
  crash,
  declarations,
  fieldErrors,
  help,
  home,
  inbox,
  ombudsman,
  profile,
  requests,
  retirement,
  security,
  services,
  session,
  statements,
  /** Messages by the API's problem code. */
  problems: {
    ...access.problems,
    ...assessments.problems,
    ...common.problems,
    ...declarations.problems,
    ...profile.problems,
    ...requests.problems,
  },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'pt-BR',
  resources: { 'pt-BR': { translation } },
  initAsync: false,
  // Native text is not markup. The PDF templates escape their own values.
  interpolation: { escapeValue: false },
});

/** For code outside components. */
export const t = i18n.t;
