import { StyleSheet } from 'react-native';

import spacing from '../constants/spacing';
import LinkButton from './LinkButton';
import Row from './Row';
import Text from './Text';

export default function SectionHeader({ title, action }) {
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="heading" isFlexible>
        {title}
      </Text>
      {action && <LinkButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
});
