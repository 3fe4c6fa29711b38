import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '../../components/AppDialog';
import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { describeRecency } from '../../components/describeTime';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Column } from '../../components/layout';
import { DividedList, ListRow } from '../../components/ListRow';
import { showToast } from '../../components/ToastHost';
import { getProblem } from '../../services/api/failure';
import { type Device, useSignOutDeviceMutation } from '../../services/api/generated';

export function DevicesCard({ devices }: { devices: Device[] }) {
  const { t } = useTranslation();
  const [selectedDevice, setSelectedDevice] = useState<Device>();
  return (
    <Card title={t('security.devices.title')}>
      <DividedList>
        {devices.map((device) => (
          <DeviceRow key={device.id} device={device} onSignOut={() => setSelectedDevice(device)} />
        ))}
      </DividedList>
      {devices.every(({ isCurrent }) => isCurrent) && (
        <Caption>{t('security.devices.noOthers')}</Caption>
      )}
      {selectedDevice && (
        <SignOutDeviceDialog device={selectedDevice} onClose={() => setSelectedDevice(undefined)} />
      )}
    </Card>
  );
}

function DeviceRow({ device, onSignOut }: { device: Device; onSignOut: () => void }) {
  const { t } = useTranslation();
  const description = device.isCurrent
    ? t('security.devices.current')
    : t('security.devices.lastUse', { time: describeRecency(device.lastActiveAt) });
  return (
    <Column gap="sm">
      <ListRow
        icon={device.isCurrent ? 'smartphone' : 'devices'}
        title={device.name}
        description={
          device.hasBiometrics ? t('security.devices.withBiometrics', { description }) : description
        }
      />
      {!device.isCurrent && (
        <Button
          variant="outlined"
          icon="phonelink-erase"
          label={t('security.devices.signOut')}
          accessibilityLabel={t('security.devices.signOutLabel', { name: device.name })}
          onPress={onSignOut}
        />
      )}
    </Column>
  );
}

function SignOutDeviceDialog({ device, onClose }: { device: Device; onClose: () => void }) {
  const { t } = useTranslation();
  const [signOutDevice, mutation] = useSignOutDeviceMutation();

  const confirmSignOut = async () => {
    const { error } = await signOutDevice({ deviceId: device.id });
    // not_found: the device is signed out already, as after a retry whose first response was lost.
    if (error && getProblem(error)?.code !== 'not_found') return;
    onClose();
    showToast({ tone: 'success', title: t('security.devices.done') });
  };

  return (
    <AppDialog
      icon="phonelink-erase"
      title={t('security.devices.confirmTitle')}
      message={t('security.devices.confirmMessage', { name: device.name })}
      onDismiss={onClose}
    >
      <SubmitButton
        label={t('security.devices.signOut')}
        mutation={mutation}
        onPress={confirmSignOut}
      />
      <Button variant="outlined" label={t('common.cancel')} onPress={onClose} />
    </AppDialog>
  );
}
