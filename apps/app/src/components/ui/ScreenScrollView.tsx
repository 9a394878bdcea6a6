import type { ReactElement } from 'react';
import { FormScrollView, type FormScrollViewProps } from './FormScrollView';

/** A screen's scrolling body, with the standard gutter and gap. Lists that grow use FlashList instead. */
export function ScreenScrollView(props: FormScrollViewProps): ReactElement {
  return (
    <FormScrollView className="flex-1" contentContainerClassName="grow gap-3 px-4 pb-4 pt-1" {...props} />
  );
}
