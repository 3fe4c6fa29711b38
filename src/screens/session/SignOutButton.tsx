import { Button } from '../../components/Button';
import { signOut } from '../../services/session/lifecycle';
import { useAppDispatch } from '../../store/hooks';

export function SignOutButton() {
  const dispatch = useAppDispatch();
  return <Button icon="logout" label="Sair" onPress={() => dispatch(signOut())} />;
}
