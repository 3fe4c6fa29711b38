import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { useCountUnreadNotificationsQuery } from '../../services/api/generated';
import { createStyles, radius, spacing, typography } from '../../theme';

const MAX_SHOWN_COUNT = 9;

export function InboxButton() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useCountUnreadNotificationsQuery().data?.count ?? 0;

  return (
    <View>
      <IconButton
        icon={count > 0 ? 'notifications' : 'notifications-none'}
        color="onHeader"
        label={t('inbox.button', { count })}
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.counter}>
          <AppText variant="label" color="onAccent" isCentered isSizeCapped>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  counter: {
    position: 'absolute',
    bottom: '50%',
    left: '50%',
    minWidth: typography.label.lineHeight,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
