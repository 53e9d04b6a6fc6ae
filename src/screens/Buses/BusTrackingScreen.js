import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBooking } from '../../api/bookings';
import { useBusPosition } from '../../api/buses';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import Pill from '../../components/Pill';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import Skeleton, { SkeletonBlock } from '../../components/Skeleton';
import colors from '../../constants/colors';
import { radius } from '../../constants/spacing';
import { useDevice } from '../../device/DeviceContext';
import { getNow } from '../../utils/clock';
import { formatDuration } from '../../utils/dates';
import { fitRegion } from '../../utils/mapRegions';
import BusSummary from './BusSummary';

const STALE_POSITION_MINUTES = 5;
const AGE_REFRESH_MS = 5_000;

function PositionAge({ at }) {
  const [now, setNow] = useState(getNow);
  const minutes = Math.max(0, Math.floor((now - Date.parse(at)) / 60_000));

  useEffect(() => {
    const intervalId = setInterval(() => setNow(getNow()), AGE_REFRESH_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <Pill
      tone={minutes < STALE_POSITION_MINUTES ? 'success' : 'warning'}
      title={minutes === 0 ? 'Updated just now' : `Updated ${formatDuration(minutes)} ago`}
    />
  );
}

function createPin({ id, latitude, longitude }, label, icon, isBus) {
  const content = (
    <View style={[styles.pin, isBus && styles.busPin]}>
      <Icon name={icon} size={isBus ? 22 : 16} color={isBus ? 'accent' : 'text'} />
    </View>
  );
  return { id, latitude, longitude, label, content, isSelected: isBus };
}

function TrackingMap({ details, position, onError }) {
  const { Map } = useDevice();
  const pins = [
    createPin(details.boardingPoint, 'Boarding point', 'bus-stop', false),
    createPin(details.dropPoint, 'Drop point', 'flag-checkered', false),
    createPin(
      { id: 'bus', latitude: position.lat, longitude: position.lng },
      'The bus',
      'bus',
      true,
    ),
  ].filter(pin => pin.latitude !== null);
  const [region] = useState(() => fitRegion(pins));

  return (
    <Card isFlush style={styles.map}>
      <Map region={region} pins={pins} onError={onError} style={StyleSheet.absoluteFill} />
    </Card>
  );
}

function getUnavailableReason(details, hasMapFailed) {
  if (hasMapFailed) {
    return 'The map didn’t load. Check your connection, then open this screen again.';
  }
  if (!details.hasTracking) {
    return 'This operator does not share the position of its buses.';
  }
  return getNow() < Date.parse(details.departsAt)
    ? 'The bus appears here once it has set off.'
    : 'The bus has not sent its position. It appears here as soon as it does.';
}

function Tracking({ booking }) {
  const { details } = booking;
  const { position, isLoading } = useBusPosition({ bookingId: booking.id, tripId: details.tripId });
  const [hasMapFailed, setHasMapFailed] = useState(false);

  function renderMap() {
    if (position && !hasMapFailed) {
      return (
        <TrackingMap details={details} position={position} onError={() => setHasMapFailed(true)} />
      );
    }
    return isLoading && details.hasTracking ? (
      <Skeleton>
        <SkeletonBlock height={styles.map.minHeight} />
      </Skeleton>
    ) : (
      <EmptyState
        icon="map-marker-off-outline"
        title="Tracking not available"
        message={getUnavailableReason(details, hasMapFailed)}
      />
    );
  }

  return (
    <>
      {renderMap()}
      <Card>
        <BusSummary details={details} trailing={position && <PositionAge at={position.at} />} />
      </Card>
    </>
  );
}

/** Params: `{bookingId}`. */
export default function BusTrackingScreen({ route }) {
  const bookingQuery = useBooking(route.params.bookingId);

  return (
    <Screen title="Track the bus" subtitle={bookingQuery.data?.details.vehicleNo}>
      <QueryContent query={bookingQuery}>{booking => <Tracking booking={booking} />}</QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 320 },
  pin: {
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  busPin: { padding: 9, backgroundColor: colors.primary },
});
