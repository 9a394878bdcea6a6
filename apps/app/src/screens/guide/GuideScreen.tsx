import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GuideLanguagePicker } from '@/components/guide/GuideLanguagePicker';
import { GuideTools } from '@/components/guide/GuideTools';
import { TopicGrid } from '@/components/guide/TopicGrid';
import { ListRow, ListSection, Screen, ScreenHeader, ScreenScrollView, SectionTitle } from '@/components/ui';
import { BASIC_TOPIC_IDS, MANNERS_TOPIC_IDS } from '@/constants/guide';

export function GuideScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen hasGlow>
      <ScreenHeader title={t('more.guide')} />
      <ScreenScrollView>
        <GuideLanguagePicker />
        <GuideTools />
        <SectionTitle title={t('guide.basics')} className="mt-2" />
        <TopicGrid topicIds={BASIC_TOPIC_IDS} tone="primary" />
        <ListSection>
          <ListRow
            icon="book"
            tone="secondary"
            title={t('glossary.title')}
            description={t('glossary.subtitle')}
            onPress={() => navigation.navigate('GuideGlossary')}
          />
        </ListSection>
        <SectionTitle title={t('guide.manners')} className="mt-2" />
        <TopicGrid topicIds={MANNERS_TOPIC_IDS} />
      </ScreenScrollView>
    </Screen>
  );
}
