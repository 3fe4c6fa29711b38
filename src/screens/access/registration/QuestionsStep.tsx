import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption, Heading } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChoiceTiles } from '../../../components/ChoiceTiles';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { Column, Row } from '../../../components/layout';
import { useAnnouncement } from '../../../components/useAnnouncement';
import {
  type QuestionSet,
  type RegistrationGrant,
  useSubmitIdentityAnswersMutation,
} from '../../../services/api/generated';
import { useIsOnline } from '../../../store/hooks';
import { createStyles } from '../../../theme';
import { useSecondsUntil } from '../useSecondsUntil';
import { getInterruption, type Interruption } from './interruption';
import { StepScreen } from './StepScreen';

const WARNING_MINUTES = 2;

interface QuestionsStepProps {
  questionSet: QuestionSet;
  onPass: (grant: RegistrationGrant) => void;
  onInterrupt: (interruption: Interruption) => void;
}

export function QuestionsStep({ questionSet, onPass, onInterrupt }: QuestionsStepProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [submitAnswers, mutation] = useSubmitIdentityAnswersMutation();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [optionIndexes, setOptionIndexes] = useState<number[]>([]);
  const minutesLeft = Math.ceil(useSecondsUntil(Date.parse(questionSet.expiresAt)) / 60);
  const { questions, attemptsLeft } = questionSet;
  const question = questions[questionIndex];
  const isLastQuestion = questionIndex === questions.length - 1;
  const selectedIndex = optionIndexes[questionIndex];
  useAnnouncement(question?.text);

  const hasExpired = minutesLeft === 0 && !mutation.isLoading && !mutation.isSuccess;
  useEffect(() => {
    if (hasExpired) onInterrupt({ code: 'questions_expired' });
  }, [hasExpired, onInterrupt]);

  if (!question) return null;

  const selectOption = (value: string) =>
    setOptionIndexes([
      ...optionIndexes.slice(0, questionIndex),
      Number(value),
      ...optionIndexes.slice(questionIndex + 1),
    ]);

  const sendAnswers = async () => {
    const { data: grant, error } = await submitAnswers({
      identityAnswersInput: { questionSetId: questionSet.id, optionIndexes },
    });
    const interruption = getInterruption(error);
    if (grant) onPass(grant);
    if (interruption) onInterrupt(interruption);
  };

  const backButton = questionIndex > 0 && (
    <Button
      variant="outlined"
      label={t('common.back')}
      accessibilityLabel={t('access.questions.previous')}
      onPress={() => setQuestionIndex(questionIndex - 1)}
    />
  );
  const forwardButton = isLastQuestion ? (
    <SubmitButton
      label={t('access.questions.submit')}
      mutation={mutation}
      isDisabled={selectedIndex === undefined}
      onPress={sendAnswers}
    />
  ) : (
    <Button
      label={t('access.questions.next')}
      isDisabled={selectedIndex === undefined}
      onPress={() => setQuestionIndex(questionIndex + 1)}
    />
  );
  // SubmitButton's notices need the footer's whole width, so the back button moves into the page.
  const hasSubmitNotice = isLastQuestion && (mutation.isError || !isOnline);
  const footer = (
    <Row wraps>
      {backButton && !hasSubmitNotice && <View style={styles.button}>{backButton}</View>}
      <View style={styles.button}>{forwardButton}</View>
    </Row>
  );

  return (
    // The key scrolls each question to its top.
    <StepScreen key={question.id} step="questions" footer={footer}>
      <Row spreads>
        <Caption>
          {t('access.questions.progress', {
            questionNumber: questionIndex + 1,
            questionCount: questions.length,
          })}
        </Caption>
        <Badge
          tone={minutesLeft <= WARNING_MINUTES ? 'warning' : 'neutral'}
          icon="timer"
          label={t('access.questions.minutesLeft', { count: minutesLeft })}
        />
      </Row>
      <Card>
        <Heading variant="header">{question.text}</Heading>
        <ChoiceTiles
          label={question.text}
          options={question.options.map((label, index) => ({ label, value: String(index) }))}
          value={selectedIndex?.toString()}
          onChange={selectOption}
        />
      </Card>
      <Column gap="none">
        <Caption isCentered>{t('access.questions.tip')}</Caption>
        <Caption isCentered>{t('access.questions.attemptsLeft', { count: attemptsLeft })}</Caption>
      </Column>
      {hasSubmitNotice && backButton}
    </StepScreen>
  );
}

const useStyles = createStyles(() => ({
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
