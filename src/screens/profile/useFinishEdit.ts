import { useNavigation } from '@react-navigation/native';

import { showToast } from '../../components/ToastHost';
import type { RouteProps } from '../../navigation/types';
import { api, type Profile } from '../../services/api/generated';
import { useAppDispatch } from '../../store/hooks';

/** Returns to the profile, which shows the saved values without waiting for a refetch. */
export function useFinishEdit(): (savedProfile: Profile, confirmation: string) => void {
  const navigation = useNavigation<RouteProps<'Profile'>['navigation']>();
  const dispatch = useAppDispatch();
  return (savedProfile, confirmation) => {
    dispatch(api.util.updateQueryData('getProfile', undefined, () => savedProfile));
    showToast({ tone: 'success', title: confirmation });
    navigation.popTo('Profile');
  };
}
