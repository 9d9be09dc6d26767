import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LIMITS} from '../../../../server/src/domain/limits';
import {calculateRoomArea, type Room} from '../../../../server/src/domain/measurements';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {convertRoomToInput, createRoomInput, isBlankRoom, type RoomInput} from '../../../features/cart/roomInput';
import {useFormatters} from '../../../hooks/useFormatters';
import {joinDetails} from '../../../utils/formatters';
import {useDocumentEditor} from '../documentEditor';
import {RoomFields} from './RoomFields';

export function RoomsEditor({
  rooms,
  onChange,
  error,
}: {
  rooms: RoomInput[];
  onChange(rooms: RoomInput[]): void;
  error?: string;
}) {
  const {t} = useTranslation();
  const {formatQuantity} = useFormatters();
  const unusedRooms = useDocumentEditor().reusableRooms.filter(saved => !rooms.some(({id}) => id === saved.id));
  const canAddRoom = rooms.length < LIMITS.roomsPerLine;
  const reuseRoom = (room: Room) => onChange([...rooms.filter(input => !isBlankRoom(input)), convertRoomToInput(room)]);

  return (
    <View className="gap-2">
      {rooms.map((room, index) => (
        <RoomFields
          key={room.id}
          input={room}
          roomIndex={index}
          isErrorShown={error !== undefined}
          onChange={changedRoom => onChange(rooms.map(other => (other === room ? changedRoom : other)))}
          onRemove={() => onChange(rooms.length > 1 ? rooms.filter(other => other !== room) : [createRoomInput()])}
        />
      ))}
      {error && rooms.every(isBlankRoom) ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {canAddRoom && (
        <Button
          variant="link"
          icon="plus"
          label={t('cart.rooms.add')}
          onPress={() => onChange([...rooms, createRoomInput()])}
          className="self-start"
        />
      )}
      {canAddRoom && unusedRooms.length > 0 && (
        <>
          <Text variant="label">{t('cart.rooms.saved')}</Text>
          <View className="flex-row flex-wrap gap-2">
            {unusedRooms.map(room => (
              <Button
                key={room.id}
                variant="tinted"
                icon="plus"
                label={joinDetails(room.name, formatQuantity(calculateRoomArea(room), 'sqft'))}
                onPress={() => reuseRoom(room)}
                className="max-w-full"
              />
            ))}
          </View>
        </>
      )}
    </View>
  );
}
