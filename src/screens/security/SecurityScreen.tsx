import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { DividedList, ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/types';
import { useListDevicesQuery } from '../../services/api/generated';
import { BiometricsRow } from './BiometricsRow';
import { DevicesSection } from './DevicesSection';

export function SecurityScreen({ navigation }: RouteProps<'Security'>) {
  const { t } = useTranslation();
  const devicesQuery = useListDevicesQuery(undefined, { refetchOnMountOrArgChange: true });

  return (
    <Screen
      title={t('security.title')}
      subtitle={t('security.subtitle')}
      onRefresh={devicesQuery.refetch}
    >
      <Card title={t('security.accessTitle')}>
        <DividedList>
          <ListRow
            icon="password"
            title={t('security.changePassword.title')}
            description={t('security.changePassword.summary')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <BiometricsRow />
        </DividedList>
      </Card>
      <DevicesSection query={devicesQuery} />
      <Card title={t('security.dataTitle')}>
        <DividedList>
          <ListRow
            icon="download"
            title={t('security.export.title')}
            description={t('security.export.summary')}
            onPress={() => navigation.navigate('ExportData')}
          />
          <ListRow
            icon="no-accounts"
            title={t('security.closure.title')}
            description={t('security.closure.summary')}
            onPress={() => navigation.navigate('CloseAccount')}
          />
        </DividedList>
      </Card>
      <Notice
        tone="info"
        icon="shield"
        title={t('security.scam.title')}
        message={t('security.scam.message')}
      />
    </Screen>
  );
}
