import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { AppText, Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { MessageView } from '../../components/MessageView';
import { SkeletonCards } from '../../components/Skeleton';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { BranchView } from '../../services/api/generated';
import { CityPicker } from './CityPicker';
import type { DeviceLocation, LocationFailure } from './useDeviceLocation';
import type { SearchOrigin } from './useSearchOrigin';

interface OriginCardProps {
  searchOrigin: SearchOrigin;
  branches: readonly BranchView[];
}

function isLocationFailure(status: DeviceLocation['status']): status is LocationFailure {
  return ['denied', 'blocked', 'servicesOff', 'noFix'].includes(status);
}

/** Explains, shows or changes the point that distances are measured from. */
export function OriginCard({ searchOrigin, branches }: OriginCardProps) {
  const { t } = useTranslation();
  const { locationStatus, cityChoice, setCityChoice, switchToDeviceLocation } = searchOrigin;
  const startCityChoice = () => setCityChoice({});
  const chooseCityButton = (
    <Button
      variant="outlined"
      label={t('branches.location.chooseCity')}
      onPress={startCityChoice}
    />
  );

  if (cityChoice || isLocationFailure(locationStatus)) {
    return <ManualOriginCard searchOrigin={searchOrigin} branches={branches} />;
  }
  switch (locationStatus) {
    case 'checking':
      return <SkeletonCards cardCount={1} />;
    case 'undetermined':
      return (
        <MessageView
          icon="location-on"
          emblem="near-me"
          title={t('branches.location.introTitle')}
          message={t('branches.location.introMessage')}
        >
          <Button
            icon="my-location"
            label={t('branches.location.use')}
            onPress={switchToDeviceLocation}
          />
          {chooseCityButton}
        </MessageView>
      );
    case 'locating':
      return (
        <Card>
          <Row>
            <ActivityIndicator aria-hidden />
            <Column fills>
              <AppText aria-live="polite">{t('branches.location.locating')}</AppText>
            </Column>
          </Row>
          {chooseCityButton}
        </Card>
      );
    case 'located':
      return (
        <Row spreads>
          <Row gap="sm">
            <Icon name="my-location" />
            <AppText variant="bodyMedium">{t('branches.location.located')}</AppText>
          </Row>
          <Button
            variant="text"
            label={t('branches.location.otherCity')}
            onPress={startCityChoice}
          />
        </Row>
      );
  }
}

function ManualOriginCard({ searchOrigin, branches }: OriginCardProps) {
  const { t } = useTranslation();
  const { locationStatus, cityChoice, setCityChoice, switchToDeviceLocation } = searchOrigin;
  const reason = isLocationFailure(locationStatus) ? locationStatus : 'manual';
  const message = t(`branches.location.${reason}`);
  useAnnouncement(message);

  return (
    <Card>
      <Row>
        <Icon name={reason === 'manual' ? 'location-city' : 'location-off'} color="textSecondary" />
        <Column fills>
          <Caption>{message}</Caption>
        </Column>
      </Row>
      <CityPicker branches={branches} choice={cityChoice ?? {}} onChange={setCityChoice} />
      {reason === 'blocked' ? (
        <Button
          variant="text"
          icon="settings"
          label={t('branches.location.openSettings')}
          onPress={Linking.openSettings}
        />
      ) : (
        <Button
          variant="text"
          icon="my-location"
          label={t('branches.location.use')}
          onPress={switchToDeviceLocation}
        />
      )}
    </Card>
  );
}
