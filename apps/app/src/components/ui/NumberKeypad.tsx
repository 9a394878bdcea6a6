import * as Haptics from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { KeypadKey } from '@/utils/apply-keypad-key';
import { Icon } from './Icon';
import { Text } from './Text';

const DIGIT_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

type NumberKeypadProps = {
  onPressKey: (key: KeypadKey) => void;
  /** The bottom right key. */
  lastKey?: '000' | '.';
  /** A button in place of `lastKey`. */
  action?: ReactNode;
};

/** The app's keypad for counts and money. Pass each pressed key to applyKeypadKey to get the new text. */
export function NumberKeypad({ onPressKey, lastKey, action }: NumberKeypadProps): ReactElement {
  const { t } = useTranslation();

  function renderKey(key: KeypadKey): ReactElement {
    return (
      <Pressable
        key={key}
        role="button"
        aria-label={key === 'backspace' ? t('common.deleteDigit') : key}
        onPress={() => {
          void Haptics.selectionAsync();
          onPressKey(key);
        }}
        className="min-h-[46px] flex-1 items-center justify-center rounded-xl bg-surfaceRaised active:bg-border"
      >
        {key === 'backspace' ? (
          <Icon name="backspace-outline" size={24} color="textPrimary" />
        ) : (
          <Text variant="numberMedium">{key}</Text>
        )}
      </Pressable>
    );
  }

  return (
    <View className="gap-1.5">
      {DIGIT_ROWS.map((keys) => (
        <View key={keys[0]} className="flex-row gap-1.5">
          {keys.map(renderKey)}
        </View>
      ))}
      <View className="flex-row gap-1.5">
        {renderKey('backspace')}
        {renderKey('0')}
        {lastKey ? renderKey(lastKey) : <View className="flex-1">{action}</View>}
      </View>
    </View>
  );
}
