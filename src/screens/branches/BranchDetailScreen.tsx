import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Heading } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HelpLineButton } from '../../components/HelpLineButton';
import { Illustration } from '../../components/Illustration';
import { DividedList, ListRow } from '../../components/ListRow';
import { MessageView } from '../../components/MessageView';
import { QueryStateView } from '../../components/QueryStateView';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/types';
import { useAdapters } from '../../platform/environment';
import { type BranchView, useListBranchesQuery } from '../../services/api/generated';
import { createStyles, radius } from '../../theme';
import { BookAtBranchRow } from '../assessments/BookAtBranchRow';
import { DirectionsButton } from './DirectionsButton';
import { formatCity } from './formatAddress';

export function BranchDetailScreen({ navigation, route }: RouteProps<'BranchDetail'>) {
  const { t } = useTranslation();
  const query = useListBranchesQuery();
  const branch = query.currentData?.find(({ id }) => id === route.params.branchId);

  return (
    <Screen
      title={t('branches.detail.title')}
      overlapsHeader
      onRefresh={query.refetch}
      footer={branch && <DirectionsButton branch={branch} />}
    >
      <QueryStateView query={query}>
        {() =>
          branch ? (
            <BranchDetails branch={branch} />
          ) : (
            <MessageView
              icon="wrong-location"
              title={t('branches.detail.missingTitle')}
              message={t('branches.detail.missingMessage')}
            >
              <Button
                label={t('branches.detail.showAll')}
                onPress={() => navigation.popTo('Branches')}
              />
            </MessageView>
          )
        }
      </QueryStateView>
    </Screen>
  );
}

function BranchDetails({ branch }: { branch: BranchView }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { BranchMap } = useAdapters().maps;

  return (
    <>
      <Card>
        {BranchMap ? (
          <View
            accessible
            role="img"
            aria-label={t('branches.detail.map', { name: branch.name })}
            style={styles.map}
          >
            <BranchMap branch={branch} />
          </View>
        ) : (
          <Illustration icon="account-balance" emblem="location-on" />
        )}
        <Heading variant="header" isCentered={!BranchMap}>
          {branch.name}
        </Heading>
        <DividedList>
          <ListRow icon="location-on" title={branch.address} description={formatCity(branch)} />
          <ListRow icon="schedule" title={branch.hours} description={t('branches.detail.hours')} />
          {branch.offersAssessment ? (
            <BookAtBranchRow branch={branch} />
          ) : (
            <ListRow
              icon="block"
              title={t('branches.offersNoAssessment')}
              description={t('branches.detail.assessmentNo')}
            />
          )}
        </DividedList>
      </Card>
      <Card title={t('branches.detail.beforeTitle')}>
        <AppText>{t('branches.detail.beforeMessage')}</AppText>
        <HelpLineButton />
      </Card>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  map: {
    aspectRatio: 3 / 2,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
}));
