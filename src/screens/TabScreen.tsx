import { DrawerActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/Button';
import { Screen, type ScreenProps } from '../components/Screen';
import { InboxButton } from './inbox/InboxButton';

/** A Screen with the tabs' header: the menu, the inbox and the profile. */
export function TabScreen(props: Omit<ScreenProps, 'leading' | 'actions'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      leading={
        <IconButton
          icon="menu"
          color="onHeader"
          label={t('common.navigation.openMenu')}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      }
      actions={
        <>
          <InboxButton />
          <IconButton
            icon="account-circle"
            color="onHeader"
            label={t('common.navigation.profile')}
            onPress={() => navigation.navigate('Profile')}
          />
        </>
      }
      {...props}
    />
  );
}
