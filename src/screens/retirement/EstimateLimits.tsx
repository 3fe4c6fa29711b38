import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';

/** What the estimates leave out. */
export function EstimateLimits() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="neutral"
      icon="info"
      title={t('retirement.limits.title')}
      message={t('retirement.limits.message')}
    />
  );
}
