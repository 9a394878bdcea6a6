import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/** Goes back without a question. `hasInput` is still true then, since the save has not been rendered. */
export const BACK_AFTER_SAVE_ACTION = { type: 'GO_BACK', payload: { isInputSaved: true } };

function isInputSaved({ type, payload = {} }: NavigationAction): boolean {
  return type === 'REPLACE' || 'isInputSaved' in payload;
}

type DiscardInputGuardProps = { hasInput: boolean };

/** Asks before the screen is left. Being replaced by the result needs no question, since the input is saved by then. */
export function DiscardInputGuard({ hasInput }: DiscardInputGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasInput, ({ data: { action } }) => {
    if (isInputSaved(action)) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('common.discardInputTitle')}
      message={t('common.discardInputBody')}
      confirmLabel={t('common.discard')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
