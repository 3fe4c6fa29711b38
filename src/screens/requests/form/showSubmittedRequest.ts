import { CommonActions, type NavigationState } from '@react-navigation/native';

const FORM_ROUTE_NAMES = ['RequestForm', 'RetirementApplication', 'RetirementPeriodReview'];

/** A navigation action: opens the new request in place of the screens that filled it in. */
export function showSubmittedRequest(requestId: string) {
  return (state: Readonly<NavigationState>) => {
    const routes = [
      ...state.routes.filter(({ name }) => !FORM_ROUTE_NAMES.includes(name)),
      { name: 'RequestDetail', params: { requestId, isJustSubmitted: true } },
    ];
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 } as NavigationState);
  };
}
