import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import type {DraftLine} from '../../../../server/src/domain/documentContent';
import {formatLength} from '../../../../server/src/domain/lengths';
import {
  calculateCutArea,
  calculateStrips,
  INCHES_PER_FOOT,
  type Rectangle,
  type RollDirection,
} from '../../../../server/src/domain/measurements';
import {ChipGroup} from '../../../components/Chips';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {useTheme} from '../../../theme/ThemeProvider';
import {joinDetails} from '../../../utils/formatters';

const DIRECTIONS: readonly RollDirection[] = ['length', 'width'];
const DIAGRAM_SIZE = {width: 96, height: 64};

/** The strips as outlines over the room, so that the offcut shows beyond its edge. */
function StripDiagram({
  rectangle,
  rollWidth,
  direction,
}: {
  rectangle: Rectangle;
  rollWidth: number;
  direction: RollDirection;
}) {
  const {colors} = useTheme();
  const {stripCount, stripLengthInches} = calculateStrips(rectangle, rollWidth, direction);
  const stripWidth = rollWidth * INCHES_PER_FOOT;
  const isAlongLength = direction === 'length';
  const [width, height] = isAlongLength
    ? [stripLengthInches, stripCount * stripWidth]
    : [stripCount * stripWidth, stripLengthInches];
  const strokeWidth = Math.max(width / DIAGRAM_SIZE.width, height / DIAGRAM_SIZE.height) * 1.5;
  return (
    <Svg
      {...DIAGRAM_SIZE}
      viewBox={`${-strokeWidth} ${-strokeWidth} ${width + 2 * strokeWidth} ${height + 2 * strokeWidth}`}>
      <Rect
        width={rectangle.lengthInches}
        height={rectangle.widthInches}
        fill={colors['primary-text']}
        fillOpacity={0.3}
      />
      {Array.from({length: stripCount}, (_, index) => (
        <Rect
          key={index}
          {...(isAlongLength
            ? {y: index * stripWidth, width, height: stripWidth}
            : {x: index * stripWidth, width: stripWidth, height})}
          fill="none"
          stroke={colors['primary-text']}
          strokeWidth={strokeWidth}
        />
      ))}
    </Svg>
  );
}

export function RollLayout({
  line,
  onChangeDirection,
}: {
  line: DraftLine;
  onChangeDirection(direction: RollDirection): void;
}) {
  const {t} = useTranslation();
  const {formatQuantity} = useFormatters();
  const {rooms, rollWidth, rollDirection} = line;
  if (rollWidth === null || rollDirection === null) {
    return null;
  }
  const options = DIRECTIONS.map(value => ({
    value,
    label: joinDetails(t(`cart.roll.${value}`), formatQuantity(calculateCutArea(rooms, rollWidth, value), 'sqft')),
  }));
  const cuts = rooms.flatMap(({name, rectangles}) =>
    rectangles.filter(({isSubtracted}) => !isSubtracted).map(rectangle => ({name, rectangle})),
  );
  return (
    <View className="gap-1">
      <Text variant="label">
        {t('cart.roll.title', {width: formatLength(Math.round(rollWidth * INCHES_PER_FOOT))})}
      </Text>
      <ChipGroup isWrapped options={options} value={rollDirection} onChange={onChangeDirection} />
      {cuts.map(({name, rectangle}, index) => {
        const {stripCount, stripLengthInches} = calculateStrips(rectangle, rollWidth, rollDirection);
        return (
          <View key={index} className="flex-row items-center gap-3 py-1">
            <StripDiagram rectangle={rectangle} rollWidth={rollWidth} direction={rollDirection} />
            <View className="flex-1">
              <Text variant="strong">{name}</Text>
              <Text variant="caption">
                {t('cart.roll.strips', {count: stripCount, length: formatLength(stripLengthInches)})}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
