import {FlashList} from '@shopify/flash-list';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import type {PipelineColumn} from '../../../features/leads/selectors';
import {useFormatters} from '../../../hooks/useFormatters';
import {COLUMN_WIDTH} from '../boardGeometry';
import {DraggableLeadCard, type LeadCardHandlers} from './DraggableLeadCard';

/** About one card beyond each edge, since the board has seven lists. */
const DRAW_DISTANCE = 100;

interface BoardColumnProps extends LeadCardHandlers {
  column: PipelineColumn;
  /** False until the column has been scrolled into view. */
  areCardsMounted: boolean;
  isDropTarget: boolean;
  /** Present when the dragged lead is in this column. */
  draggedLeadId?: string;
}

export const BoardColumn = memo(function BoardColumn({
  column: {stage, leads, totalValue},
  areCardsMounted,
  isDropTarget,
  draggedLeadId,
  ...cardHandlers
}: BoardColumnProps) {
  const {t} = useTranslation();
  const {formatWholeMoney} = useFormatters();
  const stageName = t(`pipeline.stages.${stage}`);
  return (
    <View
      role="group"
      aria-label={t('pipeline.column', {stage: stageName})}
      className={`overflow-hidden rounded-card border-2 ${isDropTarget ? 'border-primary bg-primary-tint' : 'border-muted bg-muted'}`}
      style={{width: COLUMN_WIDTH}}>
      <View className="px-3.5 py-3">
        <View className="flex-row items-center justify-between gap-2">
          <Text role="heading" variant="heading" className="shrink">
            {stageName}
          </Text>
          <Text variant="caption">{leads.length}</Text>
        </View>
        <Text color="secondary">{formatWholeMoney(totalValue)}</Text>
      </View>
      {leads.length === 0 && (
        <View className="mx-1.5 items-center rounded-button border border-dashed border-border px-3 py-6">
          <Text variant="caption">{t('pipeline.emptyColumn')}</Text>
        </View>
      )}
      {areCardsMounted && leads.length > 0 && (
        <FlashList
          data={leads}
          keyExtractor={lead => lead.id}
          drawDistance={DRAW_DISTANCE}
          maintainVisibleContentPosition={{disabled: true}}
          renderItem={({item: lead}) => (
            <DraggableLeadCard lead={lead} isDragged={lead.id === draggedLeadId} {...cardHandlers} />
          )}
        />
      )}
    </View>
  );
});
