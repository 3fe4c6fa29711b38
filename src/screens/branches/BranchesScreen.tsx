import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/AppText';
import { CardList } from '../../components/CardList';
import { HelpLineButton } from '../../components/HelpLineButton';
import { Column } from '../../components/layout';
import { MessageView } from '../../components/MessageView';
import { Notice } from '../../components/Notice';
import { QueryStateView } from '../../components/QueryStateView';
import { Screen } from '../../components/Screen';
import { findNearbyBranches, NEARBY_RANGE_KM } from '../../domain/distance';
import { STATE_NAMES } from '../../domain/states';
import { type BranchView, useListBranchesQuery } from '../../services/api/generated';
import { BranchCard } from './BranchCard';
import { OriginCard } from './OriginCard';
import { useSearchOrigin } from './useSearchOrigin';

export function BranchesScreen() {
  const { t } = useTranslation();
  const query = useListBranchesQuery();

  return (
    <Screen
      title={t('branches.title')}
      subtitle={t('branches.subtitle')}
      isScrollable={!query.currentData?.length}
    >
      <QueryStateView query={query}>
        {(branches) =>
          branches.length > 0 ? (
            <NearbyBranches branches={branches} onRefresh={query.refetch} />
          ) : (
            <MessageView
              icon="location-city"
              title={t('branches.empty.title')}
              message={t('branches.empty.message')}
            >
              <HelpLineButton variant="filled" />
            </MessageView>
          )
        }
      </QueryStateView>
    </Screen>
  );
}

interface NearbyBranchesProps {
  branches: BranchView[];
  onRefresh: () => unknown;
}

function NearbyBranches({ branches, onRefresh }: NearbyBranchesProps) {
  const { t } = useTranslation();
  const searchOrigin = useSearchOrigin();
  const { origin } = searchOrigin;
  const nearby = useMemo(() => origin && findNearbyBranches(branches, origin), [branches, origin]);

  return (
    <CardList
      data={nearby?.branches}
      keyExtractor={(branch) => branch.id}
      renderItem={({ item }) => <BranchCard branch={item} />}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <Column>
          <OriginCard searchOrigin={searchOrigin} branches={branches} />
          {nearby?.fallbackState && (
            <Notice
              tone="warning"
              icon="wrong-location"
              title={t('branches.outOfRange.title', { rangeKm: NEARBY_RANGE_KM })}
              message={t('branches.outOfRange.message', {
                state: STATE_NAMES[nearby.fallbackState],
              })}
            />
          )}
        </Column>
      }
      ListFooterComponent={
        <Column>
          {nearby && <Caption isCentered>{t('branches.distanceNote')}</Caption>}
          <HelpLineButton />
        </Column>
      }
    />
  );
}
