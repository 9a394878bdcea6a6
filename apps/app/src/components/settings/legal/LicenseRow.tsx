import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BottomSheet, ListRow, Text } from '@/components/ui';
import type { LicenseEntry } from '@/constants/licenses';

type LicenseRowProps = { entry: LicenseEntry };

export function LicenseRow({ entry: { name, license, text } }: LicenseRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  if (!text) {
    return (
      <View className="py-2">
        <Text variant="label">{name}</Text>
        <Text variant="caption" color="textTertiary">
          {license}
        </Text>
      </View>
    );
  }
  return (
    <>
      <ListRow title={name} description={license} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title={name} onClose={() => setIsOpen(false)}>
          <Text selectable variant="bodySmall" color="textSecondary">
            {text}
          </Text>
        </BottomSheet>
      )}
    </>
  );
}
