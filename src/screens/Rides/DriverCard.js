import IconButton from '../../components/IconButton';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import useCallPhone from '../../hooks/useCallPhone';
import { joinParts } from '../../utils/text';

export default function DriverCard({ booking }) {
  const callPhone = useCallPhone();
  const { driver } = booking.details;

  return (
    booking.status === 'confirmed' && (
      <ListCard>
        <ListRow
          icon="steering"
          title={driver?.name ?? 'Driver not assigned yet'}
          subtitle={
            driver
              ? joinParts(driver.vehicleNo, driver.phone)
              : 'The name and number appear here before the pickup.'
          }
          trailing={
            driver && (
              <IconButton
                icon="phone-outline"
                label="Call the driver"
                variant="soft"
                onPress={() => callPhone(driver.phone)}
              />
            )
          }
        />
      </ListCard>
    )
  );
}
