import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/ui';
import { useErrorMessage } from '@/hooks/use-error-message';

type SendErrorProps = { error: Error | null; className?: string };

export function SendError({ error, className }: SendErrorProps): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  return (
    <View role="alert" className={className}>
      <Notice tone="error" icon="alert-circle" message={getErrorMessage(error)} />
    </View>
  );
}
