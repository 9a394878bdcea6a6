import type { MachineModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipTabs } from '@/components/ui';
import { getModelCategory, MODEL_CATEGORIES, type ModelCategory } from '@/utils/models/filter-models';

type ModelCategoryTabsProps = {
  models: MachineModel[];
  category: ModelCategory | null;
  onChange: (category: ModelCategory | null) => void;
};

/** Offers the categories that occur in `models`, when there is more than one. */
export function ModelCategoryTabs({
  models,
  category,
  onChange,
}: ModelCategoryTabsProps): ReactElement | null {
  const { t } = useTranslation();
  const categories = MODEL_CATEGORIES.filter((value) =>
    models.some((model) => getModelCategory(model) === value),
  );
  if (categories.length < 2) return null;
  return (
    <ChipTabs
      options={[null, ...categories].map((value) => ({ value, label: t(`models.${value ?? 'all'}`) }))}
      value={category}
      onChange={onChange}
    />
  );
}
