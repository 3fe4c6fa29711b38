import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout';
import type { WithDistance } from '../../domain/distance';
import { useAdapters } from '../../platform/environment';
import type { BranchView } from '../../services/api/generated';
import { createStyles } from '../../theme';
import { BranchSummaryCard } from './BranchSummaryCard';
import { DirectionsButton } from './DirectionsButton';

export function BranchCard({ branch }: { branch: WithDistance<BranchView> }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasMap = useAdapters().maps.BranchMap !== undefined;
  const action = t(hasMap ? 'branches.showMap' : 'branches.showDetails');

  return (
    <BranchSummaryCard branch={branch}>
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
    </BranchSummaryCard>
  );
}

const useStyles = createStyles(() => ({
  hours: { flexShrink: 1 },
  action: { flexGrow: 1, maxWidth: '100%' },
}));
