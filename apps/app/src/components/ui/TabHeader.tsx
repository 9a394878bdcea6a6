import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

type TabHeaderProps = { title: string; actions?: ReactNode };

/** The header of a tab's first screen. */
export function TabHeader({ title, actions }: TabHeaderProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center pl-4 pr-2">
      <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit className="flex-1">
        {title}
      </Text>
      {actions}
    </View>
  );
}
