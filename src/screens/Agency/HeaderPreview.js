import { Image, StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Column from '../../components/Column';
import Divider from '../../components/Divider';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { SkeletonBlock } from '../../components/Skeleton';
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
    <Card role="group" aria-label="Preview">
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
      <Divider isDashed />
      <Row justify="space-between">
        <SkeletonBlock width="45%" height={8} />
        <Pill title="Preview" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ logo: { width: 64, height: 64 } });
