import { isValidEmail, normalizeEmail } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LegalLinks } from '@/components/settings/legal/LegalLinks';
import {
  BrandMark,
  Button,
  Card,
  ListSection,
  Notice,
  ScreenFooter,
  ScreenScrollView,
  Text,
  TextField,
} from '@/components/ui';
import { useCodeRequest } from '@/hooks/account/use-sign-in';
import { useErrorMessage } from '@/hooks/use-error-message';
import { BenefitRow } from './BenefitRow';
import { SignInHeading } from './SignInHeading';

type EmailStepProps = { initialEmail: string; onCodeSent: (email: string) => void };

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const codeRequest = useCodeRequest();
  const { control, handleSubmit } = useForm({ defaultValues: { email: initialEmail } });
  const { field, fieldState } = useController({
    control,
    name: 'email',
    rules: { validate: (text) => isValidEmail(normalizeEmail(text)) || t('account.emailInvalid') },
  });

  const submitForm = handleSubmit((values) => {
    if (codeRequest.isPending) return;
    const email = normalizeEmail(values.email);
    codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) });
  });

  return (
    <>
      <ScreenScrollView>
        <SignInHeading
          illustration={<BrandMark size={64} />}
          title={t('account.emailTitle')}
          message={t('account.emailBody')}
        />
        <TextField
          label={t('account.email')}
          placeholder="name@example.com"
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => void submitForm()}
        />
        {codeRequest.isError && (
          <View role="alert">
            <Notice tone="warning" icon="alert-circle" message={getErrorMessage(codeRequest.error)} />
          </View>
        )}
        <Card className="mt-2 gap-3 p-4">
          <BenefitRow icon="sync" tone="info" text={t('account.benefitSync')} />
          <BenefitRow icon="chatbubbles" tone="secondary" text={t('account.benefitPosts')} />
          <BenefitRow icon="albums" tone="warning" text={t('account.benefitCards')} />
        </Card>
        <Text variant="caption" color="textTertiary" className="text-center">
          {t('account.emailFootnote')}
        </Text>
        <ListSection>
          <LegalLinks />
        </ListSection>
      </ScreenScrollView>
      <Text variant="caption" color="textSecondary" className="px-4 pt-2 text-center">
        {t('account.ageBody')}
      </Text>
      <ScreenFooter>
        <Button
          label={t('account.sendCode')}
          icon="mail"
          onPress={submitForm}
          isLoading={codeRequest.isPending}
          className="flex-1"
        />
      </ScreenFooter>
    </>
  );
}
