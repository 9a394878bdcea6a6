import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberGate } from '@/components/posts/MemberGate';
import { ComposeForm } from '@/components/posts/compose/ComposeForm';
import { Screen, ScreenHeader } from '@/components/ui';
import type { DraftSource } from '@/hooks/posts/use-drafts';

export function ComposeScreen({ route }: StaticScreenProps<DraftSource | undefined>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('compose.title')} />
      <MemberGate>
        <ComposeForm source={route.params ?? {}} />
      </MemberGate>
    </Screen>
  );
}
