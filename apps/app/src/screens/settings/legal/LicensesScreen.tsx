import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LicenseRow } from '@/components/settings/legal/LicenseRow';
import { ListSection, Screen, ScreenHeader, ScreenScrollView, Text } from '@/components/ui';
import { LICENSE_SECTIONS } from '@/constants/licenses';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('legal.licenses')} />
      <ScreenScrollView>
        {LICENSE_SECTIONS.map(({ key, entries }) => (
          <View key={key} className="gap-2 pb-2">
            <Text role="heading" variant="heading">
              {t(`legal.${key}Title`)}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {t(`legal.${key}Body`)}
            </Text>
            {entries.length > 0 && (
              <ListSection>
                {entries.map((entry) => (
                  <LicenseRow key={entry.name} entry={entry} />
                ))}
              </ListSection>
            )}
          </View>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
