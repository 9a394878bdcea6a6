import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorResponse } from '@/api/api-error';
import { Button, Notice } from '@/components/ui';
import { useErrorMessage } from '@/hooks/use-error-message';

type SendErrorProps = { error: Error | null; className?: string };

export function SendError({ error, className }: SendErrorProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  // hall_already_listed has the id of the matching hall. The button links to it, because an unconfirmed hall is not on
  // the map.
  const listedHallId = getErrorResponse(error)?.details?.hallId;
  return (
    <View role="alert" className={className}>
      <Notice tone="error" icon="alert-circle" message={getErrorMessage(error)}>
        {typeof listedHallId === 'string' && (
          <Button
            variant="secondary"
            size="small"
            label={t('hallSuggestions.openListedHall')}
            onPress={() => navigation.navigate('Hall', { hallId: listedHallId })}
          />
        )}
      </Notice>
    </View>
  );
}
