import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui';
import { useDrafts } from '@/hooks/posts/use-drafts';

/** A header action that opens the drafts; absent while there are none. */
export function DraftsChip(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftCount = useDrafts().length;
  if (draftCount === 0) return null;
  return (
    <View className="pr-2">
      <Chip
        icon="document-text-outline"
        label={`${t('compose.drafts')} ${draftCount}`}
        onPress={() => navigation.navigate('Drafts')}
      />
    </View>
  );
}
