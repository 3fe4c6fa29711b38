import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/AppDialog';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { showToast } from '../../../components/ToastHost';
import { getProblem } from '../../../services/api/failure';
import { useCancelRequestMutation } from '../../../services/api/generated';
import { cacheRequest } from '../../../services/api/requests';
import { useAppDispatch } from '../../../store/hooks';

export function CancelRequest({ requestId }: { requestId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [cancelRequest, mutation] = useCancelRequestMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmCancellation = async () => {
    setIsConfirming(false);
    const { data: request, error } = await cancelRequest({ requestId });
    if (request) {
      dispatch(cacheRequest(request));
      showToast({ tone: 'success', title: t('requests.cancel.done') });
    } else if (getProblem(error)?.code === 'illegal_transition') {
      // The refetch that follows removes this button, and its notice with it.
      showToast({ tone: 'danger', title: t('requests.cancel.tooLate') });
    }
  };

  return (
    <>
      <SubmitButton
        variant="danger"
        icon="block"
        label={t('requests.cancel.action')}
        mutation={mutation}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="description"
          emblem="close"
          title={t('requests.cancel.title')}
          message={t('requests.cancel.message')}
          dismissLabel={t('requests.cancel.keep')}
          onDismiss={() => setIsConfirming(false)}
          confirmLabel={t('requests.cancel.confirm')}
          onConfirm={confirmCancellation}
        />
      )}
    </>
  );
}
