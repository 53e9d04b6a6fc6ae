import Button from '../../components/Button';
import Column from '../../components/Column';
import { useFormField } from '../../components/form/Form';
import FormTextField from '../../components/form/FormTextField';
import FormCard from '../../components/FormCard';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { MAX_EXTRA_LINE_COUNT } from './invoiceForm';

export default function ExtraLinesCard({ isTaxed }) {
  const { value: lines, setValue } = useFormField('extraLines');

  return (
    <FormCard title="Your own lines" icon="playlist-plus" note="Optional">
      {lines.map((_, index) => (
        <Column key={index} gap="sm">
          <FormTextField name={`extraLines.${index}.description`} label={`Line ${index + 1}`} />
          <Row align="flex-end">
            <FormTextField
              name={`extraLines.${index}.amountPaise`}
              label={`Line ${index + 1} amount`}
              kind="amount"
              isFlexible
            />
            <IconButton
              icon="trash-can-outline"
              label={`Remove line ${index + 1}`}
              onPress={() => setValue(lines.filter((_line, other) => other !== index))}
            />
          </Row>
        </Column>
      ))}
      {isTaxed && lines.length > 0 && (
        <Text variant="caption" color="textMuted">
          Enter amounts that include GST.
        </Text>
      )}
      {lines.length < MAX_EXTRA_LINE_COUNT && (
        <Button
          title="Add a line"
          icon="plus"
          variant="secondary"
          isSmall
          onPress={() => setValue([...lines, { description: '', amountPaise: '' }])}
        />
      )}
    </FormCard>
  );
}
