import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Heading } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HelpLineButton } from '../../components/HelpLineButton';
import { Column } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import type { RouteProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectSessionEndReason } from '../../store/sessionSlice';
import { createStyles, radius, spacing } from '../../theme';
import { BrandPage } from './BrandPage';
import { HelpLink } from './HelpLink';
import { Logo } from './Logo';

const LOGO_SIZE = 96;
const FEATURES = [
  { key: 'requests', icon: 'post-add' },
  { key: 'retirement', icon: 'elderly' },
  { key: 'statements', icon: 'receipt-long' },
] as const;

export function WelcomeScreen({ navigation }: RouteProps<'Welcome'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const sessionEndReason = useAppSelector(selectSessionEndReason);

  // Sign in opens over Welcome, so that its back arrow and Android's back button lead here.
  useEffect(() => {
    if (sessionEndReason && navigation.isFocused()) navigation.navigate('SignIn');
  }, [navigation, sessionEndReason]);

  return (
    <BrandPage>
      <HelpLink />
      <Column style={styles.brand}>
        <Logo size={LOGO_SIZE} />
        <Heading variant="brand" color="onHeader" isSizeCapped>
          {t('common.appName')}
        </Heading>
        <AppText
          variant="section"
          color="onHeaderSecondary"
          isCentered
          isSizeCapped
          style={styles.tagline}
        >
          {t('access.welcome.tagline')}
        </AppText>
      </Column>
      <Card style={styles.card}>
        {FEATURES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`access.welcome.${key}.title`)}
            description={t(`access.welcome.${key}.description`)}
          />
        ))}
        <Button
          icon="login"
          label={t('access.signIn.submit')}
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          variant="outlined"
          label={t('access.register.title')}
          onPress={() => navigation.navigate('Register')}
        />
        <HelpLineButton />
      </Card>
    </BrandPage>
  );
}

const useStyles = createStyles(() => ({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xxl,
  },
  tagline: { fontWeight: '400' },
  card: { borderRadius: radius.header },
}));
