import { useState } from 'react';

import { useCancelForexSimRequest } from '../../api/forexSim';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Timeline from '../../components/Timeline';
import { getCountryName } from '../../utils/countries';
import { formatFullDate, formatIndiaTime } from '../../utils/dates';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatMobile } from '../../utils/text';
import { describeItem } from './labels';

const CANCEL_MESSAGES = {
  invalid_transition: 'This has been dispatched, so it can’t be cancelled.',
};

function listSteps({ status, createdAt, note }) {
  const firstStep = { title: 'Requested', caption: formatIndiaTime(createdAt) };
  if (status === 'cancelled') {
    return [firstStep, { title: 'Cancelled', caption: note, color: 'error' }];
  }
  return [
    firstStep,
    { title: 'Dispatched', caption: note, isUpcoming: status === 'requested' },
    { title: 'Delivered', color: 'success', isUpcoming: status !== 'delivered' },
  ];
}

export default function RequestSheet({ request, onClose }) {
  const cancelRequest = useCancelForexSimRequest();
  const [isConfirming, setIsConfirming] = useState(false);

  const cancelButtons = isConfirming ? (
    <>
      <Button
        title="Keep it"
        variant="secondary"
        isFlexible
        onPress={() => setIsConfirming(false)}
      />
      <Button
        title="Yes, cancel"
        variant="danger"
        isFlexible
        isLoading={cancelRequest.isPending}
        onPress={() => cancelRequest.mutate(request.id)}
      />
    </>
  ) : (
    <Button
      title="Cancel request"
      variant="secondary"
      isFlexible
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <Sheet
      title={describeItem(request)}
      subtitle={request.reference}
      footer={request.status === 'requested' ? cancelButtons : null}
      onClose={onClose}
    >
      {cancelRequest.isError && (
        <Notice tone="error">{getErrorMessage(cancelRequest.error, CANCEL_MESSAGES)}</Notice>
      )}
      <Card>
        <Timeline steps={listSteps(request)} />
      </Card>
      <Card gap="sm">
        <DetailRow label="Country" value={getCountryName(request.country)} />
        <DetailRow label="Travel date" value={formatFullDate(request.travelDate)} />
        <DetailRow label="Deliver to" value={request.recipientName} />
        <DetailRow label="Mobile" value={formatMobile(request.recipientMobile)} />
        <DetailRow label="Address" value={`${request.address}, ${request.pinCode}`} />
      </Card>
    </Sheet>
  );
}
