import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageSheet } from '@/components/settings/LanguageSheet';
import { Card, ListRow, Screen, ScreenScrollView, TabHeader } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { NATIVE_LANGUAGE_NAMES } from '@/i18n/languages';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const [isLanguageOpen, setIsLanguageOpen] = useState(false);
  return (
    <Screen hasGlow>
      <TabHeader title={t('tabs.more')} />
      <ScreenScrollView>
        <Card className="px-4 py-1">
          <ListRow
            icon="language"
            tone="warning"
            title={t('more.guide')}
            onPress={() => navigation.navigate('Home', { screen: 'More', params: { screen: 'Guide' } })}
          />
          <ListRow
            icon="globe"
            tone="info"
            title={t('common.language')}
            description={NATIVE_LANGUAGE_NAMES[language]}
            onPress={() => setIsLanguageOpen(true)}
          />
        </Card>
      </ScreenScrollView>
      {isLanguageOpen && <LanguageSheet onClose={() => setIsLanguageOpen(false)} />}
    </Screen>
  );
}
