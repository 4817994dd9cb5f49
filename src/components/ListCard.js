import { Children } from 'react';
import { View } from 'react-native';

import { createStyles, radius } from '../theme';
import { SectionHeading } from './SectionHeading';

/** One row of a list card. Virtualized lists draw their cards from these. */
export function ListCardSegment({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
    >
      {children}
    </View>
  );
}

/** A card of rows with dividers, under an optional `heading`. */
export function ListCard({ heading, style, children }) {
  const rows = Children.toArray(children);
  return (
    <View style={style}>
      {heading && <SectionHeading title={heading} />}
      {rows.map((row, index) => (
        <ListCardSegment
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </ListCardSegment>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  segment: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
  },
  last: {
    borderBottomLeftRadius: radius.control,
    borderBottomRightRadius: radius.control,
  },
}));
