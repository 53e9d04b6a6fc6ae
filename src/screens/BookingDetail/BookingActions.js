import { useState } from 'react';

import ActionGrid from '../../components/ActionGrid';
import { getProduct } from '../../products';
import DocumentSheet from './DocumentSheet';

export default function BookingActions({ booking }) {
  const [documentRequest, setDocumentRequest] = useState(null);
  const documentName = getProduct(booking.product).documentName.toLowerCase();
  const createDocumentAction = (title, icon, fileAction) => ({
    title,
    icon,
    onPress: () => setDocumentRequest({ title, fileAction }),
  });

  const actions = [
    createDocumentAction(`Print ${documentName}`, 'printer-outline', 'open'),
    createDocumentAction('Share PDF', 'share-variant-outline', 'share'),
  ];

  return (
    <>
      <ActionGrid actions={actions} />
      {documentRequest && (
        <DocumentSheet
          booking={booking}
          {...documentRequest}
          onClose={() => setDocumentRequest(null)}
        />
      )}
    </>
  );
}
