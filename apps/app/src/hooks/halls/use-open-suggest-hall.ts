import { useNavigation } from '@react-navigation/native';
import { useRequireMember } from '@/hooks/account/use-account';

/** Returns a function that opens the form for a missing hall. A guest signs in first. */
export function useOpenSuggestHall(): (hallName: string) => void {
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  return (hallName) => requireMember(() => navigation.navigate('SuggestHall', { hallName }));
}
