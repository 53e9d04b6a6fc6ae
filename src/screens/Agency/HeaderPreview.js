import { Image, StyleSheet } from 'react-native';

import Column from '../../components/Column';
import FormCard from '../../components/FormCard';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { getStateName } from '../../constants/states';
import { joinParts } from '../../utils/text';

/** The top of a ticket or invoice, with the values that are being typed. */
export default function HeaderPreview({ branding }) {
  const lines = [
    joinParts(branding.address.trim(), getStateName(branding.stateCode)),
    joinParts(branding.phone.trim(), branding.email.trim()),
    branding.gstin && `GSTIN ${branding.gstin}`,
    branding.invoiceHeader.trim(),
  ];
  return (
    <FormCard title="Preview" icon="eye-outline">
      <Row align="flex-start" gap="md">
        {Boolean(branding.logoDataUrl) && (
          <Image
            aria-label="Your logo"
            source={{ uri: branding.logoDataUrl }}
            resizeMode="contain"
            style={styles.logo}
          />
        )}
        <Column isFlexible>
          <Text variant="heading">{branding.name}</Text>
          {lines.filter(Boolean).map((line, index) => (
            <Text key={index} variant="caption" color="textMuted">
              {line}
            </Text>
          ))}
        </Column>
      </Row>
    </FormCard>
  );
}

const styles = StyleSheet.create({ logo: { width: 64, height: 64 } });
