import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';

type SignInHeadingProps = { illustration: ReactNode; title: string; message: string };

export function SignInHeading({ illustration, title, message }: SignInHeadingProps): ReactElement {
  return (
    <View className="items-center gap-2 pb-3 pt-2">
      {illustration}
      <Text role="heading" variant="headline" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="max-w-full text-center">
        {message}
      </Text>
    </View>
  );
}
