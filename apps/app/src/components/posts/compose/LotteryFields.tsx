import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LotteryResult } from '@/api/generated/client';
import { NumberTile } from '@/components/ui';
import { LOTTERY_FIELDS, LotterySheet } from './LotterySheet';

type LotteryFieldsProps = {
  lottery: LotteryResult | undefined;
  onChange: (lottery: LotteryResult | undefined) => void;
};

export function LotteryFields({ lottery, onChange }: LotteryFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [editedField, setEditedField] = useState<keyof LotteryResult>();
  return (
    <View className="flex-row gap-2">
      {LOTTERY_FIELDS.map((field) => (
        <NumberTile
          key={field}
          label={t(`compose.${field}`)}
          text={String(lottery?.[field] ?? '')}
          isSelected={false}
          onPress={() => setEditedField(field)}
          className="flex-1"
        />
      ))}
      {editedField && (
        <LotterySheet
          lottery={lottery}
          initialField={editedField}
          onSave={onChange}
          onClose={() => setEditedField(undefined)}
        />
      )}
    </View>
  );
}
