import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Heading } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/layout';
import { createStyles, radius, spacing } from '../../theme';
import { BrandPage } from './BrandPage';
import { HelpLink } from './HelpLink';
import { Logo } from './Logo';

const LOGO_SIZE = 72;

interface CardPageProps extends PropsWithChildren {
  title: string;
  subtitle: string;
}

/** A short form on a card, under the logo. */
export function CardPage({ title, subtitle, children }: CardPageProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BrandPage>
      <Row spreads style={styles.topBar}>
        <IconButton
          icon="arrow-back"
          color="onHeader"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <HelpLink />
      </Row>
      <Column gap="xl" style={styles.body}>
        <Column gap="sm" style={styles.brand}>
          <Logo size={LOGO_SIZE} />
          <AppText variant="display" color="onHeader" isSizeCapped>
            {t('common.appName')}
          </AppText>
        </Column>
        <Card style={styles.card}>
          <Column gap="xs">
            <Heading variant="figure" isCentered isSizeCapped>
              {title}
            </Heading>
            <AppText color="textSecondary" isCentered>
              {subtitle}
            </AppText>
          </Column>
          {children}
        </Card>
      </Column>
    </BrandPage>
  );
}

const useStyles = createStyles(() => ({
  topBar: { marginLeft: -spacing.md },
  body: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.xl },
  brand: { alignItems: 'center' },
  card: { paddingTop: spacing.xl, borderRadius: radius.header },
}));
