// The fields that Review adds for a policy.
import * as v from 'valibot';

import FormChipField from '../../components/form/FormChipField';
import FormTextField from '../../components/form/FormTextField';
import FormCard from '../../components/FormCard';
import { capitalize } from '../../utils/text';
import { nameSchema } from '../../utils/validation';

const RELATIONSHIPS = ['spouse', 'parent', 'child', 'sibling', 'other'];

function NomineeFields({ name }) {
  return (
    <FormCard title="Nominee" icon="account-heart-outline">
      <FormTextField
        name={`${name}.nomineeName`}
        label="Nominee’s full name"
        kind="name"
        hint="Who receives the benefit if the insured traveller cannot."
      />
      <FormChipField
        name={`${name}.nomineeRelationship`}
        label="Relationship"
        options={RELATIONSHIPS.map(value => ({ value, label: capitalize(value) }))}
      />
    </FormCard>
  );
}

export default {
  Fields: NomineeFields,
  getInitialValues: () => ({ nomineeName: '', nomineeRelationship: '' }),
  createSchema: () =>
    v.object({
      nomineeName: nameSchema,
      nomineeRelationship: v.picklist(RELATIONSHIPS, 'Choose the relationship.'),
    }),
};
