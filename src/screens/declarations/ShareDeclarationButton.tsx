import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import type { DeclarationRecord } from '../../services/api/generated';
import { describeDeclaredPeriod } from '../../services/describeStatement';
import { buildDeclarationPdf } from '../../services/pdf/declarationPdf';
import { usePdfSharing } from '../statements/usePdfSharing';

interface ShareDeclarationButtonProps extends Pick<ButtonProps, 'variant'> {
  declaration: DeclarationRecord;
}

export function ShareDeclarationButton({ declaration, variant }: ShareDeclarationButtonProps) {
  const { t } = useTranslation();
  const { isSharing, sharePdf } = usePdfSharing();
  return (
    <Button
      variant={variant}
      icon="ios-share"
      label={t('statements.share.label')}
      accessibilityLabel={t('declarations.shareLabel', {
        period: describeDeclaredPeriod(declaration),
      })}
      isBusy={isSharing}
      onPress={() => sharePdf(buildDeclarationPdf(declaration))}
    />
  );
}
