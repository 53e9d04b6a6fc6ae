import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import ActionGrid from '../../components/ActionGrid';
import { getProduct } from '../../products';
import { hasOpenChange, isTicketed, wasConfirmed } from '../../utils/bookings';
import CancelSheet from '../BookingChanges/CancelSheet';
import { PrintSheet, ShareSheet } from './DocumentSheet';
import EmailSheet from './EmailSheet';
import RulesSheet from './RulesSheet';

/** Each action opens a `Sheet` or goes to `routeName`. */
function listActions(booking) {
  const product = getProduct(booking.product);
  const isChangeable = booking.status === 'confirmed' && !hasOpenChange(booking);
  const isAllowed = change => isChangeable && booking.terms.allowedChanges.includes(change);
  const documentActions = [
    {
      title: `Print ${product.documentName.toLowerCase()}`,
      icon: 'printer-outline',
      Sheet: PrintSheet,
    },
    { title: 'Share PDF', icon: 'share-variant-outline', Sheet: ShareSheet },
    { title: 'E-mail', icon: 'email-outline', Sheet: EmailSheet },
  ];

  return [
    ...(isTicketed(booking) ? documentActions : []),
    wasConfirmed(booking) && {
      title: 'Invoice',
      icon: 'receipt-text-outline',
      routeName: 'Invoices',
    },
    isAllowed('reissue') &&
      product.reissue && { title: 'Reissue', icon: 'calendar-sync-outline', routeName: 'Reissue' },
    isAllowed('modify') && { title: 'Modify', icon: 'pencil-outline', routeName: 'ModifyBooking' },
    ...((wasConfirmed(booking) && product.listActions?.(booking)) || []),
    { title: product.rulesTitle ?? 'Rules', icon: 'text-box-outline', Sheet: RulesSheet },
    { title: 'Get help', icon: 'lifebuoy', routeName: 'Help' },
    isAllowed('cancel') && { title: 'Cancel', icon: 'close-circle-outline', Sheet: CancelSheet },
  ].filter(Boolean);
}

export default function BookingActions({ booking }) {
  const navigation = useNavigation();
  const [openAction, setOpenAction] = useState(null);

  const actions = listActions(booking).map(action => ({
    ...action,
    onPress: () =>
      action.Sheet
        ? setOpenAction(action)
        : navigation.navigate(action.routeName, { bookingId: booking.id }),
  }));

  return (
    <>
      <ActionGrid actions={actions} />
      {openAction && (
        <openAction.Sheet
          booking={booking}
          title={openAction.title}
          onClose={() => setOpenAction(null)}
        />
      )}
    </>
  );
}
