import { StyleSheet } from 'react-native';

import spacing from '../constants/spacing';
import Column from './Column';
import FormCard from './FormCard';

/** A <FormCard> of rows that have their own vertical padding, such as <ListRow>. */
export default function FormListCard({ children, ...cardProps }) {
  return (
    <FormCard {...cardProps}>
      <Column style={styles.rows}>{children}</Column>
    </FormCard>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -spacing.md },
});
