import DetailRow from '../../components/DetailRow';
import Receipt from '../../components/Receipt';
import Text from '../../components/Text';

const BANNERS = {
  in_review: {
    tone: 'warning',
    title: 'Documents in review',
    subtitle: 'We’ll e-mail you the result',
  },
  rejected: {
    tone: 'error',
    title: 'We couldn’t verify your agency',
    subtitle: 'Fix this and upload again',
  },
  approved: {
    tone: 'success',
    title: 'Your agency is verified',
    subtitle: 'PAN and GST details are approved',
  },
};

export default function KycReceipt({ agency }) {
  return (
    <Receipt {...BANNERS[agency.kycReviewState]}>
      {Boolean(agency.kycRejectionReason) && (
        <Text variant="lead">{agency.kycRejectionReason}</Text>
      )}
      {agency.kycReviewState === 'in_review' && (
        <Text color="textMuted">You can already search. Booking opens once we approve.</Text>
      )}
      <DetailRow label="Agency" value={agency.name} />
      {Boolean(agency.pan) && (
        <>
          <DetailRow label="PAN" value={agency.pan} />
          <DetailRow label="GSTIN" value={agency.gstin ?? 'Not registered'} />
        </>
      )}
    </Receipt>
  );
}
