import { View } from 'react-native';

import { getInitials } from '../domain/text';
import { createStyles, radius } from '../theme';
import { AppText } from './AppText';

export function Avatar({ name }: { name: string }) {
  return (
    <View aria-hidden style={useStyles().avatar}>
      <AppText variant="header" color="primary" isSizeCapped>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: {
    minWidth: 60,
    minHeight: 60,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
