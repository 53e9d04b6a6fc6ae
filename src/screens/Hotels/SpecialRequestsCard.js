import FormTextField from '../../components/form/FormTextField';
import FormCard from '../../components/FormCard';

export default function SpecialRequestsCard({ name, quote }) {
  return (
    <FormCard title="Special requests" icon="message-text-outline" note="Optional">
      <FormTextField
        name={`${name}.specialRequests`}
        label={`For ${quote.details.hotel.name}`}
        placeholder="Late check-in, twin beds, a high floor…"
        hint="The hotel tries to meet requests, but does not promise to."
        multiline
      />
    </FormCard>
  );
}
