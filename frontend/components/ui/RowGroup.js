import { Children, Fragment } from 'react';
import Card from './Card';
import Divider from './Divider';

/**
 * A card of rows with a divider between them.
 * @param {{ children: import('react').ReactNode }} props
 */
export default function RowGroup({ children }) {
  return (
    <Card style={{ paddingVertical: 0, gap: 0 }}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
