import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { usePackage } from '../../api/packages';
import ActionGrid from '../../components/ActionGrid';
import BookingRow from '../../components/BookingRow';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CustomerViewButton from '../../components/CustomerViewButton';
import ListCard from '../../components/ListCard';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import { CardsSkeleton } from '../../components/Skeleton';
import { isTicketed, wasConfirmed } from '../../utils/bookings';
import sumField from '../../utils/sumField';
import { RefundRows } from '../BookingChanges/ChangeAmounts';
import ItinerarySheet from './detail/ItinerarySheet';
import PackageCancelSheet from './detail/PackageCancelSheet';
import PackagePriceCard from './detail/PackagePriceCard';
import PackageStatus from './detail/PackageStatus';
import { describeItem } from './itemProducts';
import { formatPackageSubtitle } from './summary';

/** The totals of the items' cancellations, if there are any. */
function RefundCard({ bookings }) {
  const changes = bookings
    .flatMap(booking => booking.changes)
    .filter(change => change.kind === 'cancel' && change.appliedAt);
  const totals = {
    paidPaise: sumField(changes, 'paidPaise'),
    refundPaise: sumField(changes, 'refundPaise'),
  };

  return (
    changes.length > 0 && (
      <Card gap="sm">
        <RefundRows change={totals} supplierNoun="supplier" label="Refund" />
      </Card>
    )
  );
}

function PackageContent({ tripPackage }) {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const { status, bookings } = tripPackage;
  // Only a hotel is sure to name the whole party.
  const { travellers, details } = bookings.find(({ product }) => product === 'hotel');
  const subtitle = formatPackageSubtitle({ ...tripPackage, rooms: details.rooms });
  const summaryProps = { tripPackage, subtitle, travellers };
  const openRoute = name => () => navigation.navigate(name, { bookingId: bookings[0].id });
  const hasTickets = bookings.some(isTicketed);

  const actions = [
    hasTickets && {
      title: 'Print itinerary',
      icon: 'printer-outline',
      onPress: () => setOpenSheet('open'),
    },
    hasTickets && {
      title: 'Share itinerary',
      icon: 'share-variant-outline',
      onPress: () => setOpenSheet('share'),
    },
    wasConfirmed(bookings[0]) && {
      title: 'Invoice',
      icon: 'receipt-text-outline',
      onPress: openRoute('Invoices'),
    },
    { title: 'Get help', icon: 'lifebuoy', onPress: openRoute('Help') },
    status === 'confirmed' && {
      title: 'Cancel',
      icon: 'close-circle-outline',
      onPress: () => setOpenSheet('cancel'),
    },
  ].filter(Boolean);

  return (
    <>
      <PackageStatus {...summaryProps} />
      <RefundCard bookings={bookings} />
      <SectionHeader title={hasTickets ? 'Tickets and vouchers' : 'In this package'} />
      <ListCard>
        {bookings.map(booking => (
          <BookingRow key={booking.id} booking={booking} subtitle={describeItem(booking).caption} />
        ))}
      </ListCard>
      {actions.length > 1 ? (
        <ActionGrid actions={actions} />
      ) : (
        <Button variant="secondary" isSmall {...actions[0]} />
      )}
      {(hasTickets || ['held', 'pending_payment'].includes(status)) && (
        <PackagePriceCard tripPackage={tripPackage} />
      )}
      {['open', 'share'].includes(openSheet) && (
        <ItinerarySheet {...summaryProps} fileAction={openSheet} onClose={closeSheet} />
      )}
      {openSheet === 'cancel' && (
        <PackageCancelSheet tripPackage={tripPackage} onClose={closeSheet} />
      )}
    </>
  );
}

/** Params: `{packageId}`. */
export default function PackageDetailScreen({ route }) {
  const packageQuery = usePackage(route.params.packageId);

  return (
    <Screen
      title="Package"
      subtitle={packageQuery.data?.title}
      actions={<CustomerViewButton />}
      onRefresh={packageQuery.refetch}
    >
      <QueryContent query={packageQuery} skeleton={<CardsSkeleton cardCount={3} />}>
        {tripPackage => <PackageContent tripPackage={tripPackage} />}
      </QueryContent>
    </Screen>
  );
}
