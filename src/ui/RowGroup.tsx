import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Card } from './Card';
import { Separator, type SeparatorInset } from './Separator';

interface RowGroupProps {
  inset?: SeparatorInset;
  children: ReactNode;
}

/** A card with a separator between its children. */
export function RowGroup({ inset = 'text', children }: RowGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator inset={inset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
