import clsx from 'clsx';
import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_SHADOW } from '../theme/shadows';

interface CardProps {
  children: ReactNode;
  className?: string;
}

export function Card({ children, className }: CardProps) {
  return (
    <View
      style={CARD_SHADOW}
      className={clsx('overflow-hidden rounded-card bg-surface', className)}
    >
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function CardList({ children, className }: CardProps) {
  return (
    <Card className={className}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={typeof child === 'object' && 'key' in child ? child.key : index}>
          {index > 0 && <View className="h-px bg-border" />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive segments look like a `CardList`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  return (
    <View
      className={clsx(
        'overflow-hidden bg-surface',
        isFirst ? 'rounded-t-card' : 'border-t border-border',
        isLast && 'rounded-b-card',
      )}
    >
      {children}
    </View>
  );
}
