import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createStyles, radius, spacing } from '../../theme';

/** For the top corner of a BrandPage. */
export function HelpLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Help')} style={useStyles().link}>
      <Icon name="help-outline" color="onHeader" />
      <AppText variant="bodyMedium" color="onHeader" isSizeCapped>
        {t('common.navigation.help')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  link: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
}));
