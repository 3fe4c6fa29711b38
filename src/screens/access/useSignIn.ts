import { useCreateSessionMutation } from '../../services/api/generated';
import { getDeviceName } from '../../services/deviceName';
import { startSession } from '../../services/session/lifecycle';
import { useAppDispatch } from '../../store/hooks';

interface Credentials {
  identifier: string;
  password: string;
}

/** `signIn` resolves to whether the session started. `mutation` holds the reason if it did not. */
export function useSignIn() {
  const dispatch = useAppDispatch();
  const [createSession, mutation] = useCreateSessionMutation();

  const signIn = async ({ identifier, password }: Credentials): Promise<boolean> => {
    const { data: grant } = await createSession({
      signInInput: { identifier: identifier.trim(), password, deviceName: getDeviceName() },
    });
    if (grant) await dispatch(startSession(grant));
    return grant !== undefined;
  };

  return { signIn, mutation };
}
