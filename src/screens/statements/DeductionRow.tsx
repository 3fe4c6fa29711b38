import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { formatMoney } from '../../domain/money';
import type { Deduction } from '../../domain/statements/payments';
import { formatMonth } from '../../domain/statements/references';
import { capitalizeText } from '../../domain/text';
import { describeCreditor } from '../../services/describeStatement';
import { createStyles, radius, spacing } from '../../theme';
import { AmountRow } from './AmountRow';

/** The limit of the request form's "deduction" field. */
const MAX_ANSWER_LENGTH = 200;
const MIN_NOTE_WIDTH = 140;

export function DeductionRow({ deduction }: { deduction: Deduction }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { description, amount, reference, meta } = deduction;
  const creditor = describeCreditor(meta);
  const summary = `${description} · ${formatMoney(amount)} · ${creditor}`;

  const openDispute = () =>
    navigation.navigate('RequestForm', {
      serviceCode: 'dispute_deduction',
      answers: {
        month: formatMonth(reference, 'MM/yyyy'),
        deduction: summary.slice(0, MAX_ANSWER_LENGTH),
      },
    });

  const disputeButton = (
    <Touchable
      aria-label={t('statements.payments.disputeLabel', { deduction: summary })}
      onPress={openDispute}
      style={styles.disputeButton}
    >
      <AppText
        variant="label"
        color="primary"
        tone={meta.isNew ? 'warning' : undefined}
        style={styles.link}
      >
        {t('statements.payments.dispute')}
      </AppText>
    </Touchable>
  );

  return (
    <Column gap="xs">
      <AmountRow variant="deduction" label={description} amount={amount} />
      {meta.isNew ? (
        <>
          <Caption>{creditor}</Caption>
          <Row spreads gap="sm" style={styles.newDeduction}>
            <Row gap="sm" style={styles.note}>
              <Icon name="new-releases" tone="warning" />
              <Caption tone="warning" style={styles.text}>
                {t('statements.payments.newDeduction')}
              </Caption>
            </Row>
            {disputeButton}
          </Row>
        </>
      ) : (
        <Row spreads>
          <Column gap="none" style={styles.note}>
            <Caption>{meta.creditor}</Caption>
            {meta.contract !== null && (
              <Caption>
                {capitalizeText(t('statements.contract', { contract: meta.contract }))}
              </Caption>
            )}
          </Column>
          {disputeButton}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ tones }) => ({
  text: { flexShrink: 1 },
  note: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_NOTE_WIDTH, paddingVertical: spacing.xs },
  newDeduction: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: tones.warning.fill,
  },
  disputeButton: { justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
}));
