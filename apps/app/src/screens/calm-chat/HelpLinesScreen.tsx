import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallButton } from '@/components/calm-chat/CallButton';
import { HelpLineCard } from '@/components/calm-chat/HelpLineCard';
import { Notice, Screen, ScreenHeader, ScreenScrollView, SectionTitle, Text } from '@/components/ui';
import { EMERGENCY_NUMBERS, HELP_LINES } from '@/constants/help-lines';

const REGIONS = ['japan', 'abroad'] as const;

export function HelpLinesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('helpLines.title')} />
      <ScreenScrollView>
        <Notice icon="heart-circle" title={t('helpLines.noticeTitle')} message={t('helpLines.emergency')}>
          <View className="flex-row flex-wrap gap-2">
            {EMERGENCY_NUMBERS.map(({ id, phoneNumber }) => (
              <CallButton
                key={id}
                phoneNumber={phoneNumber}
                name={t(`helpLines.${id}`)}
                variant="danger"
                size="small"
                className="grow"
              />
            ))}
          </View>
        </Notice>
        {REGIONS.map((region) => (
          <Fragment key={region}>
            <SectionTitle title={t(`helpLines.${region}`)} className="pt-1" />
            {HELP_LINES.filter((helpLine) => helpLine.region === region).map((helpLine) => (
              <HelpLineCard key={helpLine.id} helpLine={helpLine} />
            ))}
          </Fragment>
        ))}
        <Notice
          tone="secondary"
          icon="shield-checkmark"
          title={t('helpLines.hallLimitsTitle')}
          message={t('helpLines.hallLimitsBody')}
        />
        <Text variant="caption" color="textTertiary" className="text-center">
          {t('helpLines.mayChange')}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
