import { useFormField } from '../../components/form/Form';
import FormUploadField from '../../components/form/FormUploadField';
import FormCard from '../../components/FormCard';
import { formatTypedName } from '../Review/travellerRules';
import { DOCUMENTS } from './labels';

/** Each traveller's uploads, under `<name>.documents`. */
export default function DocumentCards({ name, quote }) {
  const travellers = useFormField('travellers').value;

  return travellers.map((traveller, index) => (
    <FormCard
      key={index}
      title={formatTypedName(traveller)}
      icon="passport"
      note={travellers.length > 1 && `${index + 1} of ${travellers.length}`}
    >
      {quote.details.documentKinds.map(kind => (
        <FormUploadField
          key={kind}
          name={`${name}.documents.${index}.${kind}`}
          {...DOCUMENTS[kind]}
        />
      ))}
    </FormCard>
  ));
}
