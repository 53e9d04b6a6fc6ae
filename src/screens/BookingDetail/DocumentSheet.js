import { useState } from 'react';

import ConfirmSheet from '../../components/ConfirmSheet';
import saveTicket from '../../documents/saveTicket';
import useDocument from '../../hooks/useDocument';
import PriceModeChoices from './PriceModeChoices';

/** Asks which price the PDF shows, then runs the `fileAction` on it. */
function DocumentSheet({ booking, fileAction, onClose, ...sheetProps }) {
  const [priceMode, setPriceMode] = useState('none');
  const { mutate, isPending, error } = useDocument(saveTicket, { onShared: onClose });

  return (
    <ConfirmSheet
      subtitle="Which price should it show?"
      cancelTitle="Cancel"
      isLoading={isPending}
      error={error}
      onConfirm={() => mutate({ fileAction, booking, priceMode })}
      onClose={onClose}
      {...sheetProps}
    >
      <PriceModeChoices booking={booking} value={priceMode} onChange={setPriceMode} />
    </ConfirmSheet>
  );
}

/** The phone's PDF viewer has the print command. */
export function PrintSheet(props) {
  return <DocumentSheet fileAction="open" confirmTitle="Open PDF" {...props} />;
}

export function ShareSheet(props) {
  return <DocumentSheet fileAction="share" confirmTitle="Share PDF" {...props} />;
}
