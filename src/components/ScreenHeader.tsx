import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, spacing, useTheme } from '../theme';
import { AppText, Heading } from './AppText';
import { IconButton } from './Button';
import { SizeCapContext } from './fontScaling';
import { Row } from './layout';

/** How far the first card of an overlapping screen reaches into the header. */
export const HEADER_OVERLAP = 40;

export function HeaderGradient({
  style,
  children,
}: PropsWithChildren<{ style: StyleProp<ViewStyle> }>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[{ backgroundColor: colors.headerStart, paddingTop: insets.top + spacing.md }, style]}
    >
      {children}
    </LinearGradient>
  );
}

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the back arrow. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Shown under the title: a greeting, a search box or a step indicator. */
  headerContent?: ReactNode;
  overlapsHeader?: boolean;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  actions,
  headerContent,
  overlapsHeader,
}: ScreenHeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderGradient style={[styles.header, overlapsHeader && styles.overlappedHeader]}>
      <Row gap="none" style={[styles.titleRow, !actions && styles.titleRowWithoutActions]}>
        {leading ?? (
          <IconButton
            icon="arrow-back"
            color="onHeader"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <Heading variant="header" color="onHeader" isSizeCapped style={styles.title}>
          {title}
        </Heading>
        {actions}
      </Row>
      {subtitle !== undefined && (
        <AppText color="onHeaderSecondary" isSizeCapped>
          {subtitle}
        </AppText>
      )}
      <SizeCapContext value>{headerContent}</SizeCapContext>
    </HeaderGradient>
  );
}

const useStyles = createStyles(() => ({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  overlappedHeader: { paddingBottom: spacing.lg + HEADER_OVERLAP },
  titleRow: { marginHorizontal: -spacing.md, marginBottom: -spacing.xs },
  titleRowWithoutActions: { marginRight: 0 },
  title: { flex: 1, marginHorizontal: spacing.xs },
}));
