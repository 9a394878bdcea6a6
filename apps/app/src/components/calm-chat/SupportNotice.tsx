import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice } from '@/components/ui';
import { YORISOI_NUMBER } from '@/constants/help-lines';
import { CallButton } from './CallButton';

type SupportNoticeProps = { message: string };

export function SupportNotice({ message }: SupportNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice icon="heart-circle" title={t('helpLines.noticeTitle')} message={message}>
      <View className="gap-2">
        <CallButton phoneNumber={YORISOI_NUMBER} name={t('helpLines.yorisoiName')} size="small" />
        <Button
          variant="secondary"
          size="small"
          label={t('helpLines.open')}
          onPress={() => navigation.navigate('HelpLines')}
        />
      </View>
    </Notice>
  );
}
