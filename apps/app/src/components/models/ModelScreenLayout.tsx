import { useNavigation } from '@react-navigation/native';
import type { MachineModel } from '@rokuscope/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, ScreenFooter, ScreenHeader, ScreenScrollView } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getShortModelName } from '@/i18n/catalog-labels';

type ModelScreenLayoutProps = { model: MachineModel; title: string; children: ReactNode };

/** A screen about one model, whose main action starts a play session on it. */
export function ModelScreenLayout({ model, title, children }: ModelScreenLayoutProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={getShortModelName(model, language)} />
      <ScreenScrollView>{children}</ScreenScrollView>
      <ScreenFooter>
        <Button
          icon="play"
          label={t('models.startSession')}
          onPress={() => navigation.navigate('PlaySessionSetup', { modelId: model.id })}
          className="flex-1"
        />
      </ScreenFooter>
    </Screen>
  );
}
