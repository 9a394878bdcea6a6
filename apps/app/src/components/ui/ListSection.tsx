import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { SectionTitle } from './SectionTitle';

type ListSectionProps = { title?: string; children: ReactNode };

/** A card of ListRow elements under an optional title. */
export function ListSection({ title, children }: ListSectionProps): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && <SectionTitle title={title} className="mt-1 px-1" />}
      <Card className="px-4 py-1">{children}</Card>
    </View>
  );
}
