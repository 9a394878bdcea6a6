import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorState, Skeleton } from '@/components/ui';
import type { DirectoryState } from '@/hooks/halls/use-hall-directory';

const TITLE_WIDTH_CLASSES = ['w-44', 'w-32', 'w-52', 'w-40'];

type DirectoryPlaceholderProps = { directory: DirectoryState };

export function DirectoryPlaceholder({ directory }: DirectoryPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  if (directory.hasFailed) return <ErrorState error={directory.error} onRetry={directory.refetch} />;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-6 py-3">
      {TITLE_WIDTH_CLASSES.map((widthClass) => (
        <View key={widthClass} className="gap-2">
          <Skeleton className={`h-5 ${widthClass}`} />
          <Skeleton className="h-3.5 w-60" />
        </View>
      ))}
    </View>
  );
}
