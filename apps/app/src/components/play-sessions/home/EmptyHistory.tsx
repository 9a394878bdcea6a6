import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, ListRow, ListSection } from '@/components/ui';

/** Shown instead of the history while there is no session, with a link to the guide. */
export function EmptyHistory(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <ListSection>
        <ListRow
          icon="school"
          tone="warning"
          title={t('playSessions.beginnerTitle')}
          description={t('playSessions.beginnerBody')}
          onPress={() => navigation.navigate('BeginnerGuide')}
        />
      </ListSection>
      <EmptyState
        icon="stats-chart"
        tone="primary"
        title={t('playSessions.emptyTitle')}
        message={t('playSessions.emptyBody')}
      />
    </View>
  );
}
