import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

const MAX_QUERY_LENGTH = 60;

type SearchFieldProps = {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  accessory?: ReactNode;
  className?: string;
};

export function SearchField({
  value,
  onChangeText,
  placeholder,
  accessory,
  className,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={clsx('flex-row items-center rounded-control bg-surfaceRaised pl-3', className)}>
      <Icon name="search" size={18} color="textTertiary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 px-2 font-sans text-[15px] text-textPrimary"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textTertiary"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
      {accessory}
    </View>
  );
}
