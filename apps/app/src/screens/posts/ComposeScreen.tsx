import type { StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberGate } from '@/components/posts/MemberGate';
import { ComposeForm } from '@/components/posts/compose/ComposeForm';
import { Screen, ScreenHeader } from '@/components/ui';
import type { DraftSource } from '@/hooks/posts/use-drafts';

export function ComposeScreen({ route }: StaticScreenProps<DraftSource | undefined>): ReactElement {
  const { t } = useTranslation();
  // Held here, so that the form reopens the same draft when the member has had to sign in again.
  const [newDraftId] = useState(() => randomUUID());
  return (
    <Screen>
      <ScreenHeader title={t('compose.title')} />
      <MemberGate>
        <ComposeForm source={{ draftId: newDraftId, ...route.params }} />
      </MemberGate>
    </Screen>
  );
}
