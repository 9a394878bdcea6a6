import { useNavigation } from '@react-navigation/native';
import type { DraftSource } from './use-drafts';
import { useRequireMember } from '@/hooks/account/use-require-member';

/** Returns a function that opens Compose, after sign-in for a guest. */
export function useOpenCompose(source?: DraftSource): () => void {
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  return () => requireMember(() => navigation.navigate('Compose', source));
}
