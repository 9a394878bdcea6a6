import { useNavigation } from '@react-navigation/native';
import { countCharacters, hasVisibleCharacter, MAX_POST_LENGTH, POST_TAGS } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LengthCounter } from '@/components/posts/LengthCounter';
import { Button, Chip, ScreenFooter, ScreenScrollView, SectionTitle, Text, TextField } from '@/components/ui';
import { useDraftPhotos } from '@/hooks/posts/use-draft-photos';
import { useEditedDraft, type DraftSource } from '@/hooks/posts/use-drafts';
import { usePublishDraft } from '@/hooks/posts/use-publish-draft';
import { hasDraftContent, saveDraft, type Draft } from '@/stores/posts/drafts';
import { DraftAttachmentFields } from './DraftAttachmentFields';
import { DraftPhotoStrip } from './DraftPhotoStrip';
import { LotteryFields } from './LotteryFields';
import { PublishStatus } from './PublishStatus';

type ComposeFormProps = { source: DraftSource };

/** Every edit is written to the draft at once. */
export function ComposeForm({ source }: ComposeFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useEditedDraft(source);
  const draftPhotos = useDraftPhotos(draft);
  const { publishDraft, isPublishing, uploadProgress, error } = usePublishDraft(draft, navigation.goBack);
  const [isNewDraft] = useState(!hasDraftContent(draft));
  const hasText = hasVisibleCharacter(draft.text);
  const isTooLong = countCharacters(draft.text.trim()) > MAX_POST_LENGTH;
  const updateDraft = (changes: Partial<Draft>): void => void saveDraft(draft, changes);

  return (
    <>
      <ScreenScrollView>
        <View
          className="gap-3"
          style={{ pointerEvents: isPublishing ? 'none' : 'auto', opacity: isPublishing ? 0.6 : 1 }}
        >
          <View className="-mb-2 gap-1">
            <TextField
              multiline
              autoFocus={isNewDraft}
              label={t('compose.text')}
              placeholder={t('compose.placeholder')}
              value={draft.text}
              onChangeText={(text) => updateDraft({ text })}
              readOnly={isPublishing}
              style={{ minHeight: 132, maxHeight: 220 }}
            />
            <LengthCounter text={draft.text} maxLength={MAX_POST_LENGTH} />
          </View>
          <DraftPhotoStrip {...draftPhotos} />
          <View className="pt-1">
            <SectionTitle title={t('compose.tag')} />
            <View className="flex-row flex-wrap gap-x-2">
              {POST_TAGS.map((tag) => (
                <Chip
                  key={tag}
                  label={t(`feed.${tag}`)}
                  isSelected={tag === draft.tag}
                  onPress={() => updateDraft({ tag })}
                />
              ))}
            </View>
          </View>
          {draft.tag === 'lottery' && (
            <LotteryFields lottery={draft.lottery} onChange={(lottery) => updateDraft({ lottery })} />
          )}
          <DraftAttachmentFields draft={draft} onChange={updateDraft} />
          <View>
            <Text variant="caption" color="textTertiary" className="text-center">
              {t('compose.publicNotice')}
            </Text>
            <Button
              variant="plain"
              size="small"
              label={t('compose.rules')}
              onPress={() => navigation.navigate('CommunityRules')}
            />
          </View>
        </View>
      </ScreenScrollView>
      <View aria-live="polite" className="px-4">
        {!hasText && hasDraftContent(draft) && (
          <Text variant="caption" color="textSecondary" className="py-1 text-center">
            {t('compose.textRequired')}
          </Text>
        )}
        <PublishStatus
          uploadProgress={isPublishing && draft.photosLocal.length > 0 ? uploadProgress : undefined}
          isUnconfirmed={!isPublishing && draft.isUnconfirmed === true}
          error={error}
        />
      </View>
      <ScreenFooter>
        <Button
          icon="send"
          label={t('compose.publish')}
          onPress={publishDraft}
          isDisabled={!hasText || isTooLong || draftPhotos.isAdding}
          isLoading={isPublishing}
          className="flex-1"
        />
      </ScreenFooter>
    </>
  );
}
