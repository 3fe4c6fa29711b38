import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/layout';
import { DividedList } from '../../components/ListRow';
import { formatAnswer } from '../../domain/answerFormats';
import { spellDigits } from '../../domain/text';
import type { AnswerView, ContactPreference } from '../../services/api/generated';

const SPELLED_FORMATS: AnswerView['format'][] = ['cpf', 'benefit_number'];

interface AnswersCardProps extends PropsWithChildren {
  answers: AnswerView[];
  contactPreference: ContactPreference;
}

export function AnswersCard({ answers, contactPreference, children }: AnswersCardProps) {
  const { t } = useTranslation();
  return (
    <Card title={t('requests.answers.title')}>
      <DividedList>
        {answers.map(({ key, label, format, value, choiceLabel }) => (
          <AnswerRow
            key={key}
            label={label}
            text={choiceLabel ?? formatAnswer(value, format)}
            spokenText={SPELLED_FORMATS.includes(format) ? spellDigits(value) : undefined}
          />
        ))}
        <AnswerRow
          label={t('requests.contact.label')}
          text={t(`requests.contact.${contactPreference}`)}
        />
      </DividedList>
      {children}
    </Card>
  );
}

function AnswerRow(props: { label: string; text: string; spokenText?: string }) {
  const { label, text, spokenText = text } = props;
  return (
    <Column gap="none" accessible role="group" aria-label={`${label}: ${spokenText}`}>
      <Caption>{label}</Caption>
      <AppText variant="bodyMedium">{text}</AppText>
    </Column>
  );
}
