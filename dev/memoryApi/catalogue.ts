/** The server's default catalogue, completed with the defaults of its schema. */
import { http, HttpResponse, type RequestHandler } from 'msw';

import definitions from '../../server/src/amparo/catalogue/default_services.json';
import type { ServiceTypeView, TextFormat } from '../../src/services/api/generated';
import type { MemoryState } from '.';
import { buildUrl, generateId } from './support';

type FormField = ServiceTypeView['formFields'][number];

const PATTERNS: Record<TextFormat, string | null> = {
  plain: null,
  multiline: null,
  cpf: '^[0-9]{11}$',
  money: '^[0-9]{1,12}\\.[0-9]{2}$',
  integer: '^[0-9]{1,9}$',
  month: '^(19|20)[0-9]{2}-(0[1-9]|1[0-2])$',
  benefit_number: '^[0-9]{10}$',
  bank_code: '^[0-9]{3}$',
  bank_branch: '^[0-9]{4}(-[0-9X])?$',
  bank_account: '^[0-9]{1,13}-[0-9X]$',
};

export function buildFormField(definition: Partial<FormField>): FormField {
  const { format = 'plain' } = definition as { format?: TextFormat };
  const limits = { minLength: 1, maxLength: 200, minValue: 0, maxValue: 999_999_999 };
  return {
    hint: null,
    required: true,
    ...(definition.type === 'text' && { format, pattern: PATTERNS[format], ...limits }),
    ...(definition.type === 'date' && { pastOnly: true, notBefore: null }),
    ...definition,
  } as FormField;
}

function buildServiceType(code: string, definition: Partial<ServiceTypeView>): ServiceTypeView {
  return {
    id: generateId(),
    code,
    screen: null,
    formTitle: null,
    requiresAssessment: false,
    requiresPeriodReview: false,
    requiresAppealedRequest: false,
    requiresPassword: false,
    active: true,
    ...definition,
    formFields: (definition.formFields ?? []).map(buildFormField),
  } as ServiceTypeView;
}

export function createCatalogueState() {
  return {
    serviceTypes: Object.entries(definitions).map(([code, definition]) =>
      buildServiceType(code, definition as Partial<ServiceTypeView>),
    ),
  };
}

export function createCatalogueHandlers(state: MemoryState): RequestHandler[] {
  return [http.get(buildUrl('/service-types'), () => HttpResponse.json(state.serviceTypes))];
}
