import type { ReactNode } from 'react';
import { useFormatter } from '../../state/FormatterProvider';
import { describeOverdraft } from './describeProjection';
import { OverdraftCard } from './OverdraftCard';
import { useProjections } from './useProjections';

/** A warning for each asset account that is projected to go below zero. */
export function OverdraftNotices(): ReactNode {
  const formatter = useFormatter();
  const { data: projections = [] } = useProjections();
  return projections.map((projection) => {
    const overdraft = describeOverdraft(projection, formatter);
    if (overdraft === null) return null;
    return <OverdraftCard key={projection.account.id} title={overdraft.textWithAccountName} projection={projection} />;
  });
}
