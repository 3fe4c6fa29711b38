import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Heading } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { HelpLineButton } from '../../components/HelpLineButton';
import { Column } from '../../components/layout';
import { MessageView } from '../../components/MessageView';
import { DATE_PATTERNS, formatDate } from '../../domain/dates';
import { sortByDistance, type WithDistance } from '../../domain/distance';
import type { BranchAvailability, BranchView } from '../../services/api/generated';
import { BranchSummaryCard } from '../branches/BranchSummaryCard';
import { OriginCard } from '../branches/OriginCard';
import { useSearchOrigin } from '../branches/useSearchOrigin';
import { LinkFooter } from './LinkFooter';

interface BranchChoiceProps {
  branches: BranchView[];
  availability: BranchAvailability[];
  onChoose: (branch: WithDistance<BranchView>) => void;
  onRefresh: () => unknown;
}

/** The branches that offer assessments, nearest first, each with its next free date. */
export function BranchChoice({ branches, availability, onChoose, onRefresh }: BranchChoiceProps) {
  const { t } = useTranslation();
  const searchOrigin = useSearchOrigin();
  const { origin } = searchOrigin;
  const options = useMemo(() => {
    const datesByBranch = new Map(availability.map((row) => [row.branchId, row.nextFreeDate]));
    const offeringBranches = branches
      .filter(({ offersAssessment }) => offersAssessment)
      .map((branch) => ({ ...branch, nextFreeDate: datesByBranch.get(branch.id) }));
    return origin ? sortByDistance(offeringBranches, origin) : [];
  }, [availability, branches, origin]);

  if (availability.length === 0) {
    return (
      <MessageView
        icon="event-busy"
        title={t('assessments.booking.noSlotsTitle')}
        message={t('assessments.booking.noSlotsAnywhere')}
      >
        <Button icon="refresh" label={t('common.retry')} onPress={onRefresh} />
        <HelpLineButton />
      </MessageView>
    );
  }
  return (
    <CardList
      data={options}
      keyExtractor={(branch) => branch.id}
      renderItem={({ item }) => <BranchOption branch={item} onPress={() => onChoose(item)} />}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <Column>
          <OriginCard searchOrigin={searchOrigin} branches={branches} />
          {origin && <Heading>{t('assessments.booking.chooseBranch')}</Heading>}
        </Column>
      }
    />
  );
}

interface BranchOptionProps {
  branch: WithDistance<BranchView> & { nextFreeDate: string | undefined };
  onPress: () => void;
}

function BranchOption({ branch, onPress }: BranchOptionProps) {
  const { t } = useTranslation();
  const date = branch.nextFreeDate && formatDate(branch.nextFreeDate, DATE_PATTERNS.dayMonth);
  return (
    <BranchSummaryCard branch={branch} onPress={onPress}>
      <LinkFooter>
        {date ? (
          <Badge
            tone="success"
            icon="event-available"
            label={t('assessments.booking.nextFreeDate', { date })}
          />
        ) : (
          <Badge tone="neutral" icon="event-busy" label={t('assessments.booking.noFreeDate')} />
        )}
      </LinkFooter>
    </BranchSummaryCard>
  );
}
