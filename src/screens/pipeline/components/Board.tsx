import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {Text} from '../../../components/Text';
import type {PipelineColumn} from '../../../features/leads/selectors';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Lead, LeadStage} from '../../../services/api.generated';
import {COLUMN_GAP, COLUMN_WIDTH} from '../boardGeometry';
import {useBoardDrag} from '../useBoardDrag';
import {DraggableLeadCard} from './DraggableLeadCard';
import {LeadCard} from './LeadCard';

const COLUMN_INSET = 8;
const styles = StyleSheet.create({
  draggedCard: {position: 'absolute', top: 0, left: 0, width: COLUMN_WIDTH - 2 * COLUMN_INSET},
});

interface BoardProps {
  columns: PipelineColumn[];
  onOpen(leadId: string): void;
  onOpenMoveMenu(lead: Lead): void;
  onDrop(lead: Lead, stage: LeadStage): void;
}

function ColumnHeader({column}: {column: PipelineColumn}) {
  const {t} = useTranslation();
  const {formatWholeMoney} = useFormatters();
  return (
    <View className="px-3.5 py-3">
      <View className="flex-row items-center justify-between gap-2">
        <Text role="heading" variant="heading" className="shrink">
          {t(`pipeline.stages.${column.stage}`)}
        </Text>
        <Text variant="caption">{column.leads.length}</Text>
      </View>
      <Text color="secondary">{formatWholeMoney(column.totalValue)}</Text>
    </View>
  );
}

export function Board({columns, onOpen, onOpenMoveMenu, onDrop}: BoardProps) {
  const {t} = useTranslation();
  const {viewportRef, scrollViewRef, handleScroll, dragHandlers, cardOffset, draggedLead, targetStage} =
    useBoardDrag(onDrop);
  const {pointer} = dragHandlers;
  const draggedCardStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: pointer.value.x - cardOffset.value.x},
      {translateY: pointer.value.y - cardOffset.value.y},
      {rotate: '3deg'},
    ],
  }));

  return (
    <View ref={viewportRef} collapsable={false} className="flex-1">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={{gap: COLUMN_GAP}}>
        {columns.map(column => (
          <View
            key={column.stage}
            role="group"
            aria-label={t('pipeline.column', {stage: t(`pipeline.stages.${column.stage}`)})}
            className={`overflow-hidden rounded-card border-2 ${column.stage === targetStage ? 'border-primary bg-primary-tint' : 'border-muted bg-muted'}`}
            style={{width: COLUMN_WIDTH}}>
            <ColumnHeader column={column} />
            <FlashList
              data={column.leads}
              keyExtractor={lead => lead.id}
              maintainVisibleContentPosition={{disabled: true}}
              renderItem={({item: lead}) => (
                <View className={`px-1.5 pb-2 ${lead.id === draggedLead?.id ? 'opacity-30' : 'opacity-100'}`}>
                  <DraggableLeadCard
                    lead={lead}
                    dragHandlers={dragHandlers}
                    onOpen={onOpen}
                    onOpenMoveMenu={onOpenMoveMenu}
                  />
                </View>
              )}
            />
          </View>
        ))}
      </ScrollView>
      {draggedLead && (
        <Animated.View aria-hidden pointerEvents="none" style={[styles.draggedCard, draggedCardStyle]}>
          <View className="rounded-button shadow-xl">
            <LeadCard lead={draggedLead} />
          </View>
        </Animated.View>
      )}
    </View>
  );
}
