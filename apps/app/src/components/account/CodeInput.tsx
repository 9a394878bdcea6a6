import { SIGN_IN_CODE_LENGTH } from '@rokuscope/shared';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OtpInput, type OtpInputRef, type Theme } from 'react-native-otp-entry';
import { COLORS } from '@/constants/theme';

function createTheme(hasError: boolean): Theme {
  return {
    containerStyle: { gap: 8 },
    pinCodeContainerStyle: {
      flex: 1,
      width: 'auto',
      height: 60,
      borderRadius: 14,
      borderColor: hasError ? COLORS.error : COLORS.border,
      backgroundColor: COLORS.surfaceRaised,
    },
    pinCodeTextStyle: {
      color: COLORS.textPrimary,
      fontFamily: 'JetBrains Mono',
      fontWeight: '600',
      fontSize: 26,
    },
  };
}

type CodeInputProps = { hasError: boolean; onChange: (code: string) => void };

export function CodeInput({ hasError, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<OtpInputRef>(null);

  // Replaces OtpInput's own change handler, which rejects a pasted code that has spaces or full-width digits.
  function setDigits(text: string): void {
    inputRef.current?.setValue(text.normalize('NFKC').replace(/\D/g, ''));
  }

  return (
    <OtpInput
      ref={inputRef}
      numberOfDigits={SIGN_IN_CODE_LENGTH}
      type="numeric"
      focusColor={COLORS.primary}
      theme={createTheme(hasError)}
      onTextChange={onChange}
      textProps={{ maxFontSizeMultiplier: 1.3 }}
      textInputProps={{
        'aria-label': t('account.codeLabel'),
        keyboardAppearance: 'dark',
        maxLength: undefined,
        onChangeText: setDigits,
      }}
    />
  );
}
