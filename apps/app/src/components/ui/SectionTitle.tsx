import type { ReactElement } from 'react';
import { Text } from './Text';

type SectionTitleProps = { title: string; className?: string };

export function SectionTitle({ title, className }: SectionTitleProps): ReactElement {
  return (
    <Text role="heading" variant="labelSmall" color="textTertiary" className={className}>
      {title}
    </Text>
  );
}
