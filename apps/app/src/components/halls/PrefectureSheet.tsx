import { PREFECTURES, type Prefecture } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet, Chip, SectionTitle } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getPrefectureName } from '@/utils/halls/place-names';

/** Each region is a range of JIS X 0401 codes. */
const REGIONS = [
  { key: 'regionNorth', firstCode: 1, lastCode: 7 },
  { key: 'regionKanto', firstCode: 8, lastCode: 14 },
  { key: 'regionChubu', firstCode: 15, lastCode: 23 },
  { key: 'regionKinki', firstCode: 24, lastCode: 30 },
  { key: 'regionChugokuShikoku', firstCode: 31, lastCode: 39 },
  { key: 'regionKyushu', firstCode: 40, lastCode: 47 },
] as const;

type PrefectureSheetProps = {
  value: Prefecture | undefined;
  /** Hides the chip for all of Japan, which selects undefined. */
  isRequired?: boolean;
  onSelect: (prefecture: Prefecture | undefined) => void;
  onClose: () => void;
};

export function PrefectureSheet({
  value,
  isRequired = false,
  onSelect,
  onClose,
}: PrefectureSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  function renderChip(prefecture: Prefecture | undefined): ReactElement {
    return (
      <Chip
        key={prefecture}
        label={prefecture ? getPrefectureName(prefecture, language) : t('halls.allJapan')}
        isSelected={prefecture === value}
        onPress={() => {
          onClose();
          onSelect(prefecture);
        }}
      />
    );
  }

  return (
    <BottomSheet title={t('halls.prefecture')} onClose={onClose}>
      {!isRequired && <View className="flex-row">{renderChip(undefined)}</View>}
      {REGIONS.map(({ key, firstCode, lastCode }) => (
        <View key={key}>
          <SectionTitle title={t(`halls.${key}`)} />
          <View className="flex-row flex-wrap gap-x-2">
            {PREFECTURES.slice(firstCode - 1, lastCode).map(renderChip)}
          </View>
        </View>
      ))}
    </BottomSheet>
  );
}
