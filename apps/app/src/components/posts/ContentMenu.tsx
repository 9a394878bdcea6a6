import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Post, Reply } from '@/api/generated/client';
import { BottomSheet, ConfirmSheet, ListRow } from '@/components/ui';
import { useAccount, useRequireMember } from '@/hooks/account/use-account';
import { useContentActions } from '@/hooks/posts/use-content-actions';
import { ReportSheet } from './ReportSheet';

export type ContentMenuState = { content: Post | Reply; step: 'menu' | 'report' | 'block' | 'delete' };

type ContentMenuProps = {
  /** The screen owns this state, because the menu unmounts while a guest signs in and then reopens at `step`. */
  state: ContentMenuState;
  onChange: (state: ContentMenuState | undefined) => void;
  onTranslate: (contentId: string) => void;
  /** Called after a block or a deletion. */
  onRemoved: (contentId: string) => void;
};

export function ContentMenu({
  state: { content, step },
  onChange,
  onTranslate,
  onRemoved,
}: ContentMenuProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const requireMember = useRequireMember();
  const closeMenu = (): void => onChange(undefined);
  const { reportContent, blockAuthor, deleteContent, isPending } = useContentActions(content, () => {
    closeMenu();
    if (step !== 'report') onRemoved(content.id);
  });

  function openStep(nextStep: ContentMenuState['step']): void {
    closeMenu();
    requireMember(() => onChange({ content, step: nextStep }));
  }

  function translateContent(): void {
    closeMenu();
    onTranslate(content.id);
  }

  if (step === 'report')
    return <ReportSheet onSubmit={reportContent} isSending={isPending} onClose={closeMenu} />;
  if (step === 'block') {
    return (
      <ConfirmSheet
        title={t('moderation.blockTitle', { name: content.authorName })}
        message={t('moderation.blockBody')}
        confirmLabel={t('moderation.block')}
        onConfirm={blockAuthor}
        isLoading={isPending}
        onClose={closeMenu}
      />
    );
  }
  if (step === 'delete') {
    return (
      <ConfirmSheet
        title={t('postId' in content ? 'feed.deleteReplyTitle' : 'feed.deletePostTitle')}
        message={t('feed.deleteBody')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteContent}
        isLoading={isPending}
        onClose={closeMenu}
      />
    );
  }
  return (
    <BottomSheet title={content.authorName} onClose={closeMenu}>
      <View>
        <ListRow icon="language" title={t('feed.translate')} onPress={translateContent} />
        {content.authorId === user?.id ? (
          <ListRow icon="trash" tone="error" title={t('common.delete')} onPress={() => openStep('delete')} />
        ) : (
          <>
            <ListRow
              icon="flag"
              tone="warning"
              title={t('moderation.report')}
              onPress={() => openStep('report')}
            />
            <ListRow
              icon="ban"
              tone="error"
              title={t('moderation.block')}
              onPress={() => openStep('block')}
            />
          </>
        )}
      </View>
    </BottomSheet>
  );
}
