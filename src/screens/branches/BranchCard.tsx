import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/layout';
import { formatDistance, type WithDistance } from '../../domain/distance';
import { useAdapters } from '../../platform/environment';
import type { BranchView } from '../../services/api/generated';
import { createStyles } from '../../theme';
import { DirectionsButton } from './DirectionsButton';
import { formatCity } from './formatAddress';

export function BranchCard({ branch }: { branch: WithDistance<BranchView> }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasMap = useAdapters().maps.PlaceMap !== undefined;
  const action = t(hasMap ? 'branches.showMap' : 'branches.showDetails');

  return (
    <Card
      title={branch.name}
      aside={<AppText variant="bodyBold">{formatDistance(branch.distanceKm)}</AppText>}
    >
      <Column gap="none">
        <AppText>{branch.address}</AppText>
        <Caption>{formatCity(branch)}</Caption>
      </Column>
      <Row spreads>
        <Caption style={styles.hours}>{branch.hours}</Caption>
        {branch.offersAssessment ? (
          <Badge tone="success" icon="medical-services" label={t('branches.offersAssessment')} />
        ) : (
          <Badge tone="neutral" icon="block" label={t('branches.offersNoAssessment')} />
        )}
      </Row>
      <Row wraps gap="sm">
        <Button
          variant="text"
          icon={hasMap ? 'map' : 'info'}
          label={action}
          accessibilityLabel={t('branches.actionLabel', { action, name: branch.name })}
          onPress={() => navigation.navigate('BranchDetail', { branchId: branch.id })}
          style={styles.action}
        />
        <DirectionsButton branch={branch} variant="outlined" style={styles.action} />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  hours: { flexShrink: 1 },
  action: { flexGrow: 1, maxWidth: '100%' },
}));
