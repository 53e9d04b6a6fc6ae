import { StyleSheet } from 'react-native';

import Column from './Column';
import Row from './Row';

/** The top of a card. `trailing` moves above it where it would leave `children` too narrow to read. */
export default function HeadingRow({ leading, trailing, gap, children }) {
  return (
    <Row style={styles.row}>
      <Row gap={gap} style={styles.heading}>
        {leading}
        <Column isFlexible>{children}</Column>
      </Row>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap-reverse' },
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
