import {
  countCharacters,
  DISPLAY_NAME_MAX_LENGTH,
  DISPLAY_NAME_MIN_LENGTH,
  isPrintableName,
} from '@rokuscope/shared';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { updateProfile, type ProfileUpdate } from '@/api/generated/client';
import { POSTS_KEY } from '@/api/post-cache';
import { useErrorMessage } from '@/hooks/use-error-message';
import { updateAccountUser } from '@/stores/account/account-lifecycle';

const LENGTH_RANGE = { min: DISPLAY_NAME_MIN_LENGTH, max: DISPLAY_NAME_MAX_LENGTH };

type DisplayNameForm = {
  fieldProps: TextInputProps & { label: string; error?: string };
  submitForm: () => void;
  isDirty: boolean;
  isSaving: boolean;
};

export function useDisplayNameForm(currentName: string, onSaved: () => void): DisplayNameForm {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const queryClient = useQueryClient();
  const { control, handleSubmit, setError } = useForm<ProfileUpdate>({
    defaultValues: { displayName: currentName },
  });

  function validateName(text: string): string | true {
    const length = countCharacters(text.trim());
    if (length < LENGTH_RANGE.min || length > LENGTH_RANGE.max) return t('account.nameLength', LENGTH_RANGE);
    return isPrintableName(text.trim()) || t('account.nameUnprintable');
  }

  const { field, fieldState } = useController({
    control,
    name: 'displayName',
    rules: { validate: validateName },
  });
  const { mutate, isPending } = useMutation({
    mutationFn: (update: ProfileUpdate) => updateProfile(update),
    onSuccess: (user) => {
      void queryClient.invalidateQueries({ queryKey: POSTS_KEY });
      return updateAccountUser(user);
    },
    onError: (error) => setError('displayName', { message: getErrorMessage(error) }),
  });

  const submitForm = handleSubmit((values) => {
    const displayName = values.displayName.trim();
    if (displayName === currentName) onSaved();
    else mutate({ displayName }, { onSuccess: () => onSaved() });
  });

  return {
    fieldProps: {
      label: t('account.nameLabel', LENGTH_RANGE),
      value: field.value,
      onChangeText: field.onChange,
      error: fieldState.error?.message,
      autoCorrect: false,
      textContentType: 'nickname',
      returnKeyType: 'done',
      onSubmitEditing: () => void submitForm(),
    },
    submitForm,
    isDirty: fieldState.isDirty,
    isSaving: isPending,
  };
}
