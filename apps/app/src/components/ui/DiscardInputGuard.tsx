import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/**
 * Dispatch this after a save to go back without the confirmation. A plain goBack would be blocked, because `hasInput`
 * stays true until the next render.
 */
export const BACK_AFTER_SAVE_ACTION = { type: 'GO_BACK', payload: { isInputSaved: true } };

function isInputSaved({ type, payload = {} }: NavigationAction): boolean {
  return type === 'REPLACE' || 'isInputSaved' in payload;
}

type DiscardInputGuardProps = { hasInput: boolean };

/**
 * Asks for confirmation before the screen is removed while `hasInput` is true. A REPLACE action is allowed, because a
 * form replaces itself with its result only after saving.
 */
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
