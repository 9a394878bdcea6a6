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
  // The id is state of the screen, because MemberGate unmounts the form when the token expires. After sign-in, the
  // form reopens the same draft.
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
