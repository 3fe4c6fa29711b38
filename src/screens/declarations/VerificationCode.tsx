import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../components/AppText';
import { Column } from '../../components/layout';
import { formatVerificationCode } from '../../domain/statements/benefits';
import { spellDigits } from '../../domain/text';
import { createStyles, radius, spacing } from '../../theme';

export function VerificationCode({ code }: { code: string }) {
  const { t } = useTranslation();
  return (
    <Column
      gap="none"
      accessible
      role="group"
      aria-label={t('declarations.spokenCode', { digits: spellDigits(code) })}
      style={useStyles().panel}
    >
      <Caption isCentered>{t('declarations.code')}</Caption>
      <AppText variant="header" color="primary" isCentered selectable>
        {formatVerificationCode(code)}
      </AppText>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.tint },
}));
