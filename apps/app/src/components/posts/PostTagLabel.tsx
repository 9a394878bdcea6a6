import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PostTag } from '@/api/generated/client';
import { Tag } from '@/components/ui';

const TAG_TONES = {
  lottery: 'warning',
  setting: 'primary',
  newMachine: 'secondary',
  status: 'info',
} as const;

type PostTagLabelProps = { tag: PostTag };

export function PostTagLabel({ tag }: PostTagLabelProps): ReactElement | null {
  const { t } = useTranslation();
  return tag === 'other' ? null : <Tag tone={TAG_TONES[tag]} label={t(`feed.${tag}`)} />;
}
