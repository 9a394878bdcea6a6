import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/ui';

const PROMPT_KEYS = ['calm.promptLoss', 'calm.promptChase', 'calm.promptAnger'] as const;

type QuickPromptsProps = { isPending: boolean; onSend: (text: string) => void };

export function QuickPrompts({ isPending, onSend }: QuickPromptsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      <Chip icon="leaf-outline" label={t('calm.breathe')} onPress={() => navigation.navigate('Breathing')} />
      {!isPending &&
        PROMPT_KEYS.map((key) => <Chip key={key} label={t(key)} onPress={() => onSend(t(key))} />)}
    </ScrollView>
  );
}
