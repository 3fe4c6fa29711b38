import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/layout';
import { useIsCompact } from '../../components/useIsCompact';
import { showTab } from '../../navigation/showTab';
import { createStyles, spacing } from '../../theme';

const SHORTCUTS = [
  { name: 'newRequest', icon: 'post-add', routeName: 'Services' },
  { name: 'retirement', icon: 'elderly', routeName: 'RetirementCalculator' },
  { name: 'statements', icon: 'receipt-long', routeName: 'Statements' },
  { name: 'declarations', icon: 'verified', routeName: 'Declarations' },
  { name: 'assessments', icon: 'medical-services', routeName: 'Assessments' },
  { name: 'branches', icon: 'place', routeName: 'Branches' },
  { name: 'profile', icon: 'badge', routeName: 'Profile' },
  { name: 'ombudsman', icon: 'campaign', routeName: 'Ombudsman' },
  { name: 'help', icon: 'help', routeName: 'Help' },
] as const;

export function Shortcuts() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  return (
    <>
      <Heading>{t('home.shortcuts.title')}</Heading>
      <Row wraps gap="sm">
        {SHORTCUTS.map(({ name, icon, routeName }) => (
          <Card
            key={name}
            style={[styles.shortcut, isCompact && styles.compactShortcut]}
            onPress={() =>
              routeName === 'Services'
                ? showTab(navigation, routeName)
                : navigation.navigate(routeName)
            }
          >
            <IconTile name={icon} />
            <AppText variant="label" isCentered={!isCompact} style={styles.label}>
              {t(`home.shortcuts.${name}`)}
            </AppText>
          </Card>
        ))}
      </Row>
    </>
  );
}

const useStyles = createStyles(() => ({
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  compactShortcut: { width: '100%', flexDirection: 'row', paddingHorizontal: spacing.md },
  // Three equal columns at 360 points and wider. A label that needs more room wraps the row.
  label: { minWidth: 96 },
}));
