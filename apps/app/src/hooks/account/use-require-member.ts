import { useNavigation } from '@react-navigation/native';
import { getAccountUser } from '@/api/current-account';
import { setInterruptedAction } from '@/stores/account/interrupted-action';

/** Returns a function that runs `action` at once for a member, and after sign-in for a guest. */
export function useRequireMember(): (action: () => void) => void {
  const navigation = useNavigation();
  return (action) => {
    if (getAccountUser()) return action();
    setInterruptedAction(action);
    navigation.navigate('SignIn');
  };
}
