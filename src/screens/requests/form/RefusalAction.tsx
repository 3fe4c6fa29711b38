import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import type { Problem } from '../../../services/api/generated';
import { AddPhoneButton } from './ContactCard';

/** The way out of a refusal that correcting the form does not solve. */
export function RefusalAction({ problem, serviceCode }: { problem: Problem; serviceCode: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { code, conflictingId } = problem;

  if (code === 'contact_phone_missing') {
    return <AddPhoneButton />;
  }
  if (code === 'retirement_already_requested' && conflictingId) {
    return (
      <Button
        variant="outlined"
        label={t('requests.review.showFirstRequest')}
        onPress={() => navigation.navigate('RequestDetail', { requestId: conflictingId })}
      />
    );
  }
  if (code === 'period_review_outdated') {
    return (
      <Button
        variant="outlined"
        label={t('requests.review.reviewPeriodsAgain')}
        onPress={() =>
          navigation.dispatch(StackActions.popTo('RetirementPeriodReview', { serviceCode }))
        }
      />
    );
  }
  return null;
}
