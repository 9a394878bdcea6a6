import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HallChange } from '@/api/generated/client';
import { Button, DiscardInputGuard, ScreenFooter } from '@/components/ui';
import { useRequireMember } from '@/hooks/account/use-account';
import { SendError } from './SendError';
import { SuggestionSent } from './SuggestionSent';

type SuggestionFormLayoutProps = {
  suggestion: UseMutationResult<void, Error, HallChange>;
  hasInput: boolean;
  isDisabled?: boolean;
  onSubmit: () => void;
  children: ReactNode;
};

/** A full-screen form with its send button, replaced by a confirmation once sent. */
export function SuggestionFormLayout({
  suggestion,
  hasInput,
  isDisabled,
  onSubmit,
  children,
}: SuggestionFormLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireMember = useRequireMember();

  if (suggestion.isSuccess) return <SuggestionSent onClose={navigation.goBack} />;
  return (
    <>
      {children}
      <SendError error={suggestion.error} className="px-4 pt-2" />
      <ScreenFooter>
        <Button
          label={t('hallSuggestions.send')}
          onPress={() => requireMember(onSubmit)}
          isLoading={suggestion.isPending}
          isDisabled={isDisabled}
          className="flex-1"
        />
      </ScreenFooter>
      <DiscardInputGuard hasInput={hasInput} />
    </>
  );
}
