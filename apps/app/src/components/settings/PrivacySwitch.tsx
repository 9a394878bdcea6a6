import type { ReactElement } from 'react';
import { Card, SwitchRow, Text } from '@/components/ui';

type PrivacySwitchProps = {
  title: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function PrivacySwitch({ title, description, isOn, onChange }: PrivacySwitchProps): ReactElement {
  return (
    <Card className="gap-1 px-4 pb-4 pt-2">
      <SwitchRow label={title} isOn={isOn} onChange={onChange} isHeading />
      <Text variant="bodySmall" color="textTertiary">
        {description}
      </Text>
    </Card>
  );
}
