import type { ComponentProps, ReactNode } from 'react';
import { useIsKeypadVisible } from '../transaction-fields/TemplateFormLayout';
import { CatchUpNotice } from './CatchUpNotice';
import { NextDatesPreview } from './NextDatesPreview';

/** The effect of saving. It belongs above Save, where it stays in view while the schedule fields scroll. */
export function SchedulePreview(props: ComponentProps<typeof CatchUpNotice>): ReactNode {
  const isKeypadVisible = useIsKeypadVisible();
  return (
    <>
      {!isKeypadVisible && <NextDatesPreview cursor={props.cursor} />}
      <CatchUpNotice {...props} />
    </>
  );
}
