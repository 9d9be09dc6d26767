import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {PipelineColumn} from '../../../features/leads/selectors';
import {useLayout} from '../../../hooks/useLayout';
import type {Lead, LeadStage} from '../../../services/api.generated';
import {COLUMN_GAP, COLUMN_WIDTH, countColumnsBefore} from '../boardGeometry';
import {useBoardDrag} from '../useBoardDrag';
import {BoardColumn} from './BoardColumn';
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

export function Board({columns, onOpen, onOpenMoveMenu, onDrop}: BoardProps) {
  const {width} = useLayout();
  const [hasScrolled, setHasScrolled] = useState(false);
  const mountedColumnCount = hasScrolled ? columns.length : countColumnsBefore(width);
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
        onScroll={event => {
          setHasScrolled(true);
          handleScroll(event);
        }}
        scrollEventThrottle={16}
        contentContainerStyle={{gap: COLUMN_GAP}}>
        {columns.map((column, index) => (
          <BoardColumn
            key={column.stage}
            column={column}
            areCardsMounted={index < mountedColumnCount}
            isDropTarget={column.stage === targetStage}
            draggedLeadId={draggedLead?.stage === column.stage ? draggedLead.id : undefined}
            dragHandlers={dragHandlers}
            onOpen={onOpen}
            onOpenMoveMenu={onOpenMoveMenu}
          />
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
