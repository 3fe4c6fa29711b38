import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { HelpLineButton } from '../../components/HelpLineButton';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { MessageView } from '../../components/MessageView';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { useIsCompact } from '../../components/useIsCompact';
import { matchesSearch } from '../../domain/text';
import { useConfig } from '../../platform/environment';
import { createStyles } from '../../theme';
import { AnswerCard } from './AnswerCard';
import { LegalLinks } from './LegalLinks';

const TOPICS = [
  { name: 'safety', icon: 'shield' },
  { name: 'account', icon: 'account-circle' },
  { name: 'requests', icon: 'assignment' },
  { name: 'records', icon: 'receipt-long' },
  { name: 'contact', icon: 'forum' },
] as const;

export function HelpScreen() {
  const styles = useStyles();
  const { t } = useTranslation();
  const number = useConfig().helpLineNumber;
  const isCompact = useIsCompact();
  const [searchText, setSearchText] = useState('');
  const version = Constants.expoConfig?.version;

  const matchingTopics = TOPICS.map((topic) => ({
    ...topic,
    entries: t(`help.topics.${topic.name}.entries`, { returnObjects: true, number }).filter(
      ({ question, answer }) => matchesSearch(searchText, [question, answer]),
    ),
  })).filter(({ entries }) => entries.length > 0);

  return (
    <Screen
      title={t('common.navigation.help')}
      headerContent={
        <SearchBox
          label={t('help.search.label')}
          placeholder={t('help.search.placeholder')}
          value={searchText}
          onChange={setSearchText}
        />
      }
      footer={<HelpLineButton variant="filled" />}
    >
      <Column gap="xl">
        {matchingTopics.map(({ name, icon, entries }) => (
          <Column key={name} gap="sm">
            <Row>
              {!isCompact && <IconTile name={icon} />}
              <Heading style={styles.topicTitle}>{t(`help.topics.${name}.title`)}</Heading>
            </Row>
            {entries.map((entry) => (
              <AnswerCard key={entry.question} {...entry} />
            ))}
          </Column>
        ))}
        {matchingTopics.length === 0 && (
          <MessageView
            icon="search-off"
            title={t('help.search.emptyTitle')}
            message={t('help.search.emptyMessage')}
          />
        )}
        <Card title={t('help.about')}>
          <LegalLinks />
        </Card>
      </Column>
      {version && <Caption isCentered>{t('help.version', { version })}</Caption>}
    </Screen>
  );
}

const useStyles = createStyles(() => ({ topicTitle: { flex: 1 } }));
