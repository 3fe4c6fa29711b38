import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { describeRecency } from '../../components/describeTime';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { useIsCompact } from '../../components/useIsCompact';
import { DATE_PATTERNS, formatInstant } from '../../domain/dates';
import { capitalizeText, spellDigits } from '../../domain/text';
import type { InboxEntry } from '../../services/api/generated';
import { createStyles, radius, spacing } from '../../theme';
import { describeEntry } from './describeEntry';

interface InboxCardProps {
  entry: InboxEntry;
  onPress: () => void;
}

export function InboxCard({ entry, onPress }: InboxCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { icon, tone, title, subject } = describeEntry(entry);
  const isUnread = entry.readAt === null;
  const day = capitalizeText(describeRecency(entry.createdAt));
  const time = `${day} · ${formatInstant(entry.createdAt, DATE_PATTERNS.time)}`;
  const spokenSubject = t('common.protocol.label', { number: spellDigits(entry.protocol) });

  return (
    <Card
      onPress={onPress}
      accessibilityLabel={[isUnread && t('inbox.new'), title, spokenSubject, time]
        .filter(Boolean)
        .join('. ')}
    >
      <Row style={styles.row}>
        {!isCompact && <IconTile name={icon} tone={tone} />}
        <Column fills gap="xs">
          <AppText variant={isUnread ? 'bodyBold' : 'body'}>{title}</AppText>
          <Caption>{subject}</Caption>
          <Row wraps gap="sm">
            {isUnread && (
              <View style={styles.unreadBadge}>
                <AppText variant="label" color="onAccent">
                  {t('inbox.new')}
                </AppText>
              </View>
            )}
            <Caption style={styles.time}>{time}</Caption>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { alignItems: 'flex-start' },
  unreadBadge: {
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  time: { flexShrink: 1 },
}));
