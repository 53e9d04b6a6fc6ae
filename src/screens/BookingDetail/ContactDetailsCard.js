import DetailRow from '../../components/DetailRow';
import FormCard from '../../components/FormCard';
import { formatMobile } from '../../utils/text';

export default function ContactDetailsCard({ booking }) {
  return (
    <FormCard title="Contact" icon="phone-outline" gap="sm">
      <DetailRow label="Mobile" value={formatMobile(booking.contactMobile)} />
      <DetailRow label="E-mail" value={booking.contactEmail} />
      {booking.gstDetails && (
        <>
          <DetailRow label="Company" value={booking.gstDetails.companyName} />
          <DetailRow label="GSTIN" value={booking.gstDetails.gstin} />
        </>
      )}
    </FormCard>
  );
}
