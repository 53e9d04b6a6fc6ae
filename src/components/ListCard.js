import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import spacing from '../constants/spacing';
import Card from './Card';
import Divider from './Divider';

/** A card of a few rows, with dividers between them. */
export default function ListCard({ children, ...props }) {
  return (
    <Card isFlush style={styles.card} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
});
