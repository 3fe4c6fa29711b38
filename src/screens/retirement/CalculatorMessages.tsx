/** The calculator's states that have no estimate card. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HelpLineButton } from '../../components/HelpLineButton';
import { MessageView } from '../../components/MessageView';
import { DATE_PATTERNS, formatDate } from '../../domain/dates';
import { MISSING_PERIOD_CORRECTION } from './correctionRequest';

export function RetiredMessage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageView
      icon="elderly"
      emblem="check"
      title={t('retirement.retired.title')}
      message={t('retirement.retired.message')}
    >
      <Button
        icon="receipt-long"
        label={t('retirement.retired.statements')}
        onPress={() => navigation.navigate('Statements')}
      />
    </MessageView>
  );
}

export function NoPeriodsMessage({ eligibleDate }: { eligibleDate: string | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageView
      icon="work-history"
      emblem="search"
      title={t('retirement.noPeriods.title')}
      message={t('retirement.noPeriods.message')}
    >
      {eligibleDate !== undefined && (
        <Caption isCentered>
          {t('retirement.noPeriods.estimate', {
            date: formatDate(eligibleDate, DATE_PATTERNS.long),
          })}
        </Caption>
      )}
      <Button
        label={t('retirement.requestCorrection')}
        onPress={() => navigation.navigate('RequestForm', MISSING_PERIOD_CORRECTION)}
      />
      <Button
        variant="outlined"
        icon="add"
        label={t('retirement.simulation.title')}
        onPress={() => navigation.navigate('SimulatedPeriod')}
      />
    </MessageView>
  );
}

export function NoRulesMessage() {
  const { t } = useTranslation();
  return (
    <MessageView
      icon="rule"
      title={t('retirement.noRules.title')}
      message={t('retirement.noRules.message')}
    >
      <HelpLineButton />
    </MessageView>
  );
}
