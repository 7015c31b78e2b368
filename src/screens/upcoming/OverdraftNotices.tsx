import type { ReactNode } from 'react';
import { useFormatter } from '../../state/FormatterProvider';
import { OverdraftCard } from './OverdraftCard';
import { useProjections } from './useProjections';

/** A warning for each asset account that is projected to go below zero. */
export function OverdraftNotices(): ReactNode {
  const { formatDate } = useFormatter();
  const { data: projections = [] } = useProjections();
  return projections.map((projection) => {
    const { account, overdraftDate } = projection;
    if (overdraftDate === null) return null;
    const title = `${account.name} may be overdrawn on ${formatDate(overdraftDate)}`;
    return <OverdraftCard key={account.id} title={title} projection={projection} />;
  });
}
