/** Converts between a service's fields, the form's typed values and the API's canonical answers. */
import { formatAnswer, isBlankAnswer, normalizeAnswer } from '../../../domain/answerFormats';
import { convertTypedDate } from '../../../domain/dates';
import type {
  AnswerView,
  ContactPreference,
  PhotoFormField,
  ServiceTypeView,
} from '../../../services/api/generated';
import type { PhotoValues } from '../photos/photoUploader';
import { buildPhotoValues } from '../photos/usePhotoDraft';
import type { RequestsParams } from '../routes';

export type RequestFormParams = RequestsParams['RequestForm'];

export type AnswerFormField = Exclude<ServiceTypeView['formFields'][number], { type: 'photo' }>;

export interface RequestFormValues extends PhotoValues {
  /** The typed text by field key. */
  answers: Record<string, string>;
  contactPreference: ContactPreference;
  appealedRequestId: string;
}

export function getAnswerFields(service: ServiceTypeView): AnswerFormField[] {
  return service.formFields.filter((field) => field.type !== 'photo');
}

export function getPhotoFields(service: ServiceTypeView): PhotoFormField[] {
  return service.formFields.filter((field) => field.type === 'photo');
}

function convertInitialAnswer(field: AnswerFormField, text = ''): string {
  const format = field.type === 'text' ? field.format : field.type;
  const isIsoDate = format === 'date' && /^\d{4}-\d{2}-\d{2}$/.test(text);
  const isIsoMonth = format === 'month' && /^\d{4}-\d{2}$/.test(text);
  return isIsoDate || isIsoMonth ? formatAnswer(text, format) : text;
}

export function buildInitialValues(
  service: ServiceTypeView,
  { answers, appealedRequestId = '' }: RequestFormParams,
): RequestFormValues {
  return {
    ...buildPhotoValues(getPhotoFields(service).map(({ key }) => key)),
    answers: Object.fromEntries(
      getAnswerFields(service).map((field) => [
        field.key,
        convertInitialAnswer(field, answers?.[field.key]),
      ]),
    ),
    contactPreference: 'app',
    appealedRequestId,
  };
}

function parseAnswer(field: AnswerFormField, text: string): AnswerView {
  const answer = { key: field.key, label: field.label, choiceLabel: null };
  switch (field.type) {
    case 'text':
      return { ...answer, format: field.format, value: normalizeAnswer(text, field.format) };
    case 'date':
      return { ...answer, format: 'date', value: convertTypedDate(text) };
    case 'choice': {
      const choiceLabel = field.options.find(({ value }) => value === text)?.label ?? null;
      return { ...answer, format: 'choice', value: text, choiceLabel };
    }
  }
}

/** Returns the canonical answers of a validated form, without the blank ones. */
export function parseAnswers(
  service: ServiceTypeView,
  typedAnswers: Record<string, string>,
): AnswerView[] {
  return getAnswerFields(service).flatMap((field) => {
    const text = typedAnswers[field.key] ?? '';
    return isBlankAnswer(text) ? [] : [parseAnswer(field, text)];
  });
}
