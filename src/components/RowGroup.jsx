import {Children} from 'react';
import {View} from 'react-native';
import {Card} from './Card';

function Divider() {
  return <View className="mx-4 h-px bg-border" />;
}

/** A card of rows with dividers between them. */
export function RowGroup({children, ...props}) {
  return (
    <Card {...props}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </View>
      ))}
    </Card>
  );
}

/** One row of a virtualized list, drawn as a slice of the card that its group forms. */
export function RowGroupSlice({isFirst, isLast, children}) {
  const cornerClasses = `${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`;
  return (
    <View
      className={`border-x border-border bg-surface ${isFirst ? 'border-t' : ''} ${isLast ? 'border-b' : ''} ${cornerClasses}`}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
