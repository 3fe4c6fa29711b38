import { CommonActions, type NavigationState } from '@react-navigation/native';

import type { SubmissionResult } from '../photos/usePhotoSubmission';

const FORM_ROUTE_NAMES = ['RequestForm', 'RetirementApplication', 'RetirementPeriodReview'];

/** A navigation action: opens the new request in place of the screens that filled it in. */
export function showSubmittedRequest({ request, hasUnsentEdits }: SubmissionResult) {
  return (state: Readonly<NavigationState>) => {
    const routes = [
      ...state.routes.filter(({ name }) => !FORM_ROUTE_NAMES.includes(name)),
      {
        name: 'RequestDetail',
        params: { requestId: request.id, isJustSubmitted: true, hasUnsentEdits },
      },
    ];
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 } as NavigationState);
  };
}
