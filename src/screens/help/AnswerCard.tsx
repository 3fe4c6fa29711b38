import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Divider } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { createStyles, radius, spacing } from '../../theme';

interface AnswerCardProps {
  question: string;
  answer: string;
}

export function AnswerCard({ question, answer }: AnswerCardProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={question}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <AppText variant={isExpanded ? 'bodyBold' : 'bodyMedium'} style={styles.question}>
          {question}
        </AppText>
        <Icon name={isExpanded ? 'expand-less' : 'expand-more'} />
      </Touchable>
      {isExpanded && (
        <Column style={styles.answer}>
          <Divider />
          {answer.split('\n\n').map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Column>
      )}
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { gap: 0, padding: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  question: { flex: 1 },
  answer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
