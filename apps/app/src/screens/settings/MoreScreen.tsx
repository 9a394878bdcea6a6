import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccountCard } from '@/components/account/AccountCard';
import { ContactSheet } from '@/components/settings/ContactSheet';
import { LanguageSheet } from '@/components/settings/LanguageSheet';
import { StartTabRow } from '@/components/settings/StartTabRow';
import { LegalLinks } from '@/components/settings/legal/LegalLinks';
import { ListRow, ListSection, Screen, ScreenScrollView, TabHeader, Text } from '@/components/ui';
import { APP_NAME, APP_VERSION } from '@/constants/brand';
import { useAccount, useRequireMember } from '@/hooks/account/use-account';
import { useLanguage } from '@/hooks/use-language';
import { NATIVE_LANGUAGE_NAMES } from '@/i18n/languages';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { user } = useAccount();
  const requireMember = useRequireMember();
  const [openSheet, setOpenSheet] = useState<'language' | 'contact'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <Screen hasGlow>
      <TabHeader title={t('tabs.more')} />
      <ScreenScrollView>
        <AccountCard />
        <ListSection>
          <ListRow
            icon="images"
            tone="primary"
            title={t('more.savedImages')}
            onPress={() => navigation.navigate('SavedImages')}
          />
          <ListRow
            icon="chatbubble-ellipses"
            title={t('feed.myPosts')}
            onPress={() => requireMember(() => navigation.navigate('MyPosts'))}
          />
          {user && (
            <ListRow
              icon="storefront"
              tone="info"
              title={t('mySuggestions.title')}
              onPress={() => navigation.navigate('MySuggestions')}
            />
          )}
          {user && (
            <ListRow
              icon="person-remove"
              tone="neutral"
              title={t('moderation.blockedUsers')}
              onPress={() => navigation.navigate('BlockedUsers')}
            />
          )}
          {user?.role === 'moderator' && (
            <ListRow
              icon="shield-checkmark"
              tone="info"
              title={t('moderation.title')}
              onPress={() => navigation.navigate('Moderation')}
            />
          )}
        </ListSection>
        <ListSection title={t('more.supportSection')}>
          <ListRow
            icon="language"
            tone="warning"
            title={t('more.guide')}
            onPress={() => navigation.navigate('Home', { screen: 'More', params: { screen: 'Guide' } })}
          />
          <ListRow
            icon="leaf"
            tone="success"
            title={t('calm.title')}
            onPress={() => navigation.navigate('CalmChat')}
          />
          <ListRow
            icon="call"
            tone="info"
            title={t('helpLines.title')}
            onPress={() => navigation.navigate('HelpLines')}
          />
        </ListSection>
        <ListSection title={t('more.appSection')}>
          <ListRow
            icon="globe"
            tone="info"
            title={t('common.language')}
            description={NATIVE_LANGUAGE_NAMES[language]}
            onPress={() => setOpenSheet('language')}
          />
          <StartTabRow />
          <LegalLinks />
          <ListRow
            icon="mail"
            tone="warning"
            title={t('more.contact')}
            onPress={() => setOpenSheet('contact')}
          />
          <ListRow
            icon="document-text"
            tone="neutral"
            title={t('legal.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListSection>
        <View className="items-center py-3">
          <Text variant="wordmarkSmall" color="textSecondary">
            {APP_NAME}
          </Text>
          <Text variant="numberTiny" color="textTertiary">
            {APP_VERSION}
          </Text>
        </View>
      </ScreenScrollView>
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'contact' && <ContactSheet onClose={closeSheet} />}
    </Screen>
  );
}
