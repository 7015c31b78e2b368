import type { ComponentProps, ReactNode } from 'react';
import { useKeyboardHeight } from '../../ui/useKeyboardHeight';
import { useIsKeypadVisible } from '../transaction-fields/TemplateFormLayout';
import { CatchUpNotice } from './CatchUpNotice';
import { NextDatesPreview } from './NextDatesPreview';

/** The effect of saving. It belongs above Save, where it stays in view while the schedule fields scroll. */
export function SchedulePreview(props: ComponentProps<typeof CatchUpNotice>): ReactNode {
  const isKeypadVisible = useIsKeypadVisible();
  const isKeyboardVisible = useKeyboardHeight() > 0;
  return (
    <>
      {!isKeypadVisible && !isKeyboardVisible && <NextDatesPreview cursor={props.cursor} />}
      <CatchUpNotice {...props} />
    </>
  );
}
