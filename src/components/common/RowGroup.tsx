import { Children, type PropsWithChildren } from 'react';
import { Divider } from 'react-native-paper';
import { Card } from './Card';

/** A card of rows with a line between each two. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card flush>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}
