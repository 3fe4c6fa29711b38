import { useState } from 'react';

import { getProblem } from '../../../services/api/failure';
import { useRequestPasswordResetMutation } from '../../../services/api/generated';
import { getCurrentTime } from '../../../services/clock';

/** The server's RESEND_THROTTLE. */
const RESEND_INTERVAL_MS = 60_000;

export interface CodeRequest {
  identifier: string;
  /** The server sent nothing, because it had sent a code recently. */
  isThrottled: boolean;
  resendTime: number;
}

/** Asks for a reset code. `codeRequest` is the last request that the server answered. */
export function useCodeRequest() {
  const [requestReset, mutation] = useRequestPasswordResetMutation();
  const [codeRequest, setCodeRequest] = useState<CodeRequest>();

  const requestCode = async (identifier: string) => {
    const { error } = await requestReset({ passwordResetInput: { identifier } });
    const unlockAt = getProblem(error)?.unlockAt;
    if (unlockAt) {
      setCodeRequest({ identifier, isThrottled: true, resendTime: Date.parse(unlockAt) });
    } else if (!error) {
      const resendTime = getCurrentTime() + RESEND_INTERVAL_MS;
      setCodeRequest({ identifier, isThrottled: false, resendTime });
    }
  };

  return {
    codeRequest,
    requestCode,
    clearCodeRequest: () => setCodeRequest(undefined),
    mutation: {
      isLoading: mutation.isLoading,
      error: getProblem(mutation.error)?.unlockAt ? undefined : mutation.error,
    },
  };
}
