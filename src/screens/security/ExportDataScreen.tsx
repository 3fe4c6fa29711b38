import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ToastHost';
import { useAdapters } from '../../platform/environment';
import { type PasswordConfirmation, useExportAccountMutation } from '../../services/api/generated';
import { getToday } from '../../services/clock';
import { PasswordConfirmationScreen } from './PasswordConfirmationScreen';

const POINTS = [
  { key: 'content', icon: 'folder' },
  { key: 'format', icon: 'description' },
  { key: 'care', icon: 'privacy-tip' },
] as const;

export function ExportDataScreen() {
  const { t } = useTranslation();
  const { documents } = useAdapters();
  const [exportAccount, mutation] = useExportAccountMutation();

  const shareExport = async (passwordConfirmation: PasswordConfirmation) => {
    const { data: accountExport } = await exportAccount({ passwordConfirmation });
    if (!accountExport) return;
    try {
      await documents.shareTextFile({
        fileName: t('security.export.fileName', { date: getToday() }),
        mimeType: 'application/json',
        text: JSON.stringify(accountExport, null, 2),
      });
    } catch {
      showToast({
        tone: 'danger',
        title: t('security.export.shareFailed'),
        message: t('security.export.shareFailedDetail'),
      });
    }
  };

  return (
    <PasswordConfirmationScreen
      title={t('security.export.title')}
      points={POINTS.map(({ key, icon }) => ({
        icon,
        title: t(`security.export.${key}`),
        description: t(`security.export.${key}Detail`),
      }))}
      button={{ icon: 'download', label: t('security.export.submit') }}
      mutation={mutation}
      onConfirm={shareExport}
    />
  );
}
