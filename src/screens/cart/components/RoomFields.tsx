import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatNumber} from '../../../../server/src/domain/formatting';
import {formatLength, parseLength} from '../../../../server/src/domain/lengths';
import {LIMITS} from '../../../../server/src/domain/limits';
import {calculateRoomArea} from '../../../../server/src/domain/measurements';
import {IconButton} from '../../../components/Button';
import {MenuSheet} from '../../../components/MenuSheet';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {parseRoomInput, type RectangleInput, type RoomInput} from '../../../features/cart/roomInput';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useLayout} from '../../../hooks/useLayout';

interface RoomFieldsProps {
  input: RoomInput;
  roomIndex: number;
  isErrorShown: boolean;
  onChange(input: RoomInput): void;
  onRemove(): void;
}

function DimensionFields({
  label,
  input,
  onChange,
}: {
  label: string;
  input: RectangleInput;
  onChange(input: RectangleInput): void;
}) {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const fieldProps = {
    isLabelHidden: true,
    keyboardType: 'numbers-and-punctuation',
    autoCorrect: false,
    selectTextOnFocus: true,
    className: isPhone ? 'flex-1' : 'w-[82px]',
  } as const;

  /** Shows how the text was understood, so that 12.5 becomes 12′ 6″. */
  function showAsRead(side: 'length' | 'width'): void {
    const inches = parseLength(input[side]);
    if (inches && formatLength(inches) !== input[side]) {
      onChange({...input, [side]: formatLength(inches)});
    }
  }

  return (
    <>
      <TextField
        {...fieldProps}
        label={t('cart.rooms.lengthOf', {name: label})}
        placeholder={t('cart.rooms.length')}
        value={input.length}
        onChangeText={length => onChange({...input, length})}
        onBlur={() => showAsRead('length')}
      />
      <Text color="secondary">×</Text>
      <TextField
        {...fieldProps}
        label={t('cart.rooms.widthOf', {name: label})}
        placeholder={t('cart.rooms.width')}
        value={input.width}
        onChangeText={width => onChange({...input, width})}
        onBlur={() => showAsRead('width')}
      />
    </>
  );
}

/** One room: its name and first rectangle, then a row for each added or subtracted area. */
export function RoomFields({input, roomIndex, isErrorShown, onChange, onRemove}: RoomFieldsProps) {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const menu = useDisclosure();
  const {room, error} = parseRoomInput(input, roomIndex);
  const label = t('cart.rooms.defaultName', {number: roomIndex + 1});
  const setRectangles = (rectangles: RectangleInput[]) => onChange({...input, rectangles});
  const addRectangle = (isSubtracted: boolean) =>
    setRectangles([...input.rectangles, {length: '', width: '', isSubtracted}]);
  const canAddRectangle = input.rectangles.length < LIMITS.rectanglesPerRoom;
  const nameField = (
    <TextField
      isLabelHidden
      label={t('cart.rooms.nameOf', {name: label})}
      placeholder={label}
      value={input.name}
      onChangeText={name => onChange({...input, name})}
      maxLength={LIMITS.nameLength}
      autoCapitalize="sentences"
      className={isPhone ? '' : 'flex-1'}
    />
  );

  return (
    <View className={`gap-2 ${isPhone && roomIndex > 0 ? 'border-t border-border pt-2' : ''}`}>
      {isPhone && nameField}
      {input.rectangles.map((rectangle, index) => (
        <View key={index} className="flex-row items-center gap-1.5">
          {index === 0 ? (
            !isPhone && nameField
          ) : (
            <Text
              variant="chip"
              color={rectangle.isSubtracted ? 'warning' : 'secondary'}
              className={isPhone ? '' : 'flex-1 pr-1 text-right'}>
              {t(rectangle.isSubtracted ? 'cart.rooms.minus' : 'cart.rooms.plus')}
            </Text>
          )}
          <DimensionFields
            label={index === 0 ? label : t('cart.rooms.areaOf', {name: label, number: index + 1})}
            input={rectangle}
            onChange={changed => setRectangles(input.rectangles.map(other => (other === rectangle ? changed : other)))}
          />
          <View className="min-w-12 items-end">
            {index === 0 && <Text variant="strong">{room ? formatNumber(calculateRoomArea(room)) : '–'}</Text>}
            {index === 0 && <Text variant="caption">{t('common.units.sqft')}</Text>}
          </View>
          {index === 0 ? (
            <IconButton
              variant="plain"
              icon="dots-vertical"
              label={t('cart.rooms.options', {name: label})}
              onPress={menu.open}
              className="-mx-2"
            />
          ) : (
            <IconButton
              variant="plain"
              icon="close"
              label={t('cart.rooms.removeArea')}
              onPress={() => setRectangles(input.rectangles.filter(other => other !== rectangle))}
              className="-mx-2"
            />
          )}
        </View>
      ))}
      {isErrorShown && error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {menu.isOpen && (
        <MenuSheet
          title={input.name || label}
          onClose={menu.close}
          items={[
            canAddRectangle && {
              icon: 'shape-rectangle-plus',
              label: t('cart.rooms.addArea'),
              hint: t('cart.rooms.addAreaHint'),
              onPress: () => addRectangle(false),
            },
            canAddRectangle && {
              icon: 'minus-box-outline',
              label: t('cart.rooms.subtractArea'),
              hint: t('cart.rooms.subtractAreaHint'),
              onPress: () => addRectangle(true),
            },
            {icon: 'trash-can-outline', label: t('cart.rooms.remove'), isDestructive: true, onPress: onRemove},
          ]}
        />
      )}
    </View>
  );
}
