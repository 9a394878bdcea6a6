import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalLinks } from '@/components/settings/legal/LegalLinks';
import {
  Button,
  IconBadge,
  ListSection,
  Notice,
  ScreenFooter,
  ScreenScrollView,
  TextField,
} from '@/components/ui';
import { useDisplayNameForm } from '@/hooks/account/use-display-name-form';
import { SignInHeading } from './SignInHeading';

type ProfileStepProps = { generatedName: string };

export function ProfileStep({ generatedName }: ProfileStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fieldProps, submitForm, isSaving } = useDisplayNameForm(generatedName, navigation.goBack);
  return (
    <>
      <ScreenScrollView>
        <SignInHeading
          illustration={<IconBadge icon="person" tone="success" size={64} />}
          title={t('account.profileTitle')}
          message={t('account.profileBody')}
        />
        <TextField {...fieldProps} selectTextOnFocus />
        <Notice
          tone="warning"
          icon="alert-circle"
          title={t('account.ageTitle')}
          message={t('account.ageBody')}
        />
        <ListSection>
          <LegalLinks />
        </ListSection>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('account.agree')} onPress={submitForm} isLoading={isSaving} className="flex-1" />
      </ScreenFooter>
    </>
  );
}
