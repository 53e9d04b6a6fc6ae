import Button from '../../components/Button';
import Counter from '../../components/Counter';
import FormListCard from '../../components/FormListCard';
import Sheet from '../../components/Sheet';

const MAX_ROOM_COUNT = 6;
const MAX_ADULT_COUNT = 4;
const MAX_CHILD_COUNT = 2;
const MAX_CHILD_AGE = 17;
const DEFAULT_CHILD_AGE = 8;

export const DEFAULT_ROOM = { adultCount: 2, childAges: [] };

const replaceAt = (items, index, item) =>
  items.map((other, otherIndex) => (otherIndex === index ? item : other));

function RoomCard({ number, room, onChange, onRemove }) {
  const { adultCount, childAges } = room;
  const setChildCount = count =>
    onChange({ ...room, childAges: [...childAges, DEFAULT_CHILD_AGE].slice(0, count) });

  return (
    <FormListCard
      title={`Room ${number}`}
      icon="bed-king-outline"
      action={onRemove && { title: 'Remove', label: `Remove room ${number}`, onPress: onRemove }}
    >
      <Counter
        title="Adults"
        value={adultCount}
        min={1}
        max={MAX_ADULT_COUNT}
        onChange={count => onChange({ ...room, adultCount: count })}
      />
      <Counter
        title="Children"
        subtitle="Under 18"
        value={childAges.length}
        max={MAX_CHILD_COUNT}
        onChange={setChildCount}
      />
      {childAges.map((age, index) => (
        <Counter
          key={index}
          title={`Age of child ${index + 1}`}
          subtitle="At check-in"
          value={age}
          max={MAX_CHILD_AGE}
          onChange={newAge => onChange({ ...room, childAges: replaceAt(childAges, index, newAge) })}
        />
      ))}
    </FormListCard>
  );
}

/** Edits `rooms: [{adultCount, childAges}]`. */
export default function RoomsSheet({ rooms, onChange, onClose }) {
  return (
    <Sheet
      title="Rooms and guests"
      footer={<Button title="Done" isFlexible onPress={onClose} />}
      onClose={onClose}
    >
      {rooms.map((room, index) => (
        <RoomCard
          key={index}
          number={index + 1}
          room={room}
          onChange={newRoom => onChange(replaceAt(rooms, index, newRoom))}
          onRemove={
            rooms.length > 1 &&
            (() => onChange(rooms.filter((_, otherIndex) => otherIndex !== index)))
          }
        />
      ))}
      {rooms.length < MAX_ROOM_COUNT && (
        <Button
          title="Add a room"
          icon="plus"
          variant="secondary"
          isSmall
          onPress={() => onChange([...rooms, DEFAULT_ROOM])}
        />
      )}
    </Sheet>
  );
}
