import { useState } from 'react';

import { useAccount } from '../../api/account';
import ActionBar from '../../components/ActionBar';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import KycForm from './KycForm';
import KycReceipt from './KycReceipt';
import SetupLinks from './SetupLinks';

/** Shows where the review stands. The owner opens the form from here, or at once if it is new. */
export default function KycScreen() {
  const accountQuery = useAccount();
  const [isEditing, setIsEditing] = useState(false);
  const reviewState = accountQuery.data?.agency.kycReviewState;

  if (isEditing || reviewState === 'not_submitted') {
    return <KycForm onSubmitted={() => setIsEditing(false)} />;
  }
  const editTitle = { rejected: 'Upload again', in_review: 'Replace documents' }[reviewState];
  return (
    <Screen
      title="KYC"
      onRefresh={accountQuery.refetch}
      footer={
        editTitle && (
          <ActionBar
            title={editTitle}
            variant={reviewState === 'rejected' ? 'primary' : 'secondary'}
            onPress={() => setIsEditing(true)}
          />
        )
      }
    >
      <QueryContent query={accountQuery}>
        {({ agency }) => <KycReceipt agency={agency} />}
      </QueryContent>
      {reviewState === 'in_review' && <SetupLinks />}
    </Screen>
  );
}
