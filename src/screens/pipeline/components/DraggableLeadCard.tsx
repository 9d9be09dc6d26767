import {memo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Gesture, GestureDetector, PointerType} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import type {Lead} from '../../../services/api.generated';
import type {DragHandlers, Point} from '../useBoardDrag';
import {LeadCard} from './LeadCard';

const LONG_PRESS_DELAY_MS = 200;

export interface LeadCardHandlers {
  dragHandlers: DragHandlers;
  onOpen(leadId: string): void;
  onOpenMoveMenu(lead: Lead): void;
}

interface DraggableLeadCardProps extends LeadCardHandlers {
  lead: Lead;
  isDragged: boolean;
}

/** A finger drags after a long press, so that a swipe still scrolls. A mouse or a trackpad drags at once. */
export const DraggableLeadCard = memo(function DraggableLeadCard({
  lead,
  isDragged,
  dragHandlers,
  onOpen,
  onOpenMoveMenu,
}: DraggableLeadCardProps) {
  const {t} = useTranslation();
  const {pointer} = dragHandlers;
  const isDragging = useRef(false);

  function startDrag(grabOffset: Point): void {
    isDragging.current = true;
    dragHandlers.startDrag(lead, grabOffset);
  }

  function endDrag(dropX: number | null): void {
    dragHandlers.endDrag(lead, dropX);
    // The release that ends a drag can also arrive as a press, in the same tick.
    setTimeout(() => (isDragging.current = false), 0);
  }

  function createDragGesture() {
    return Gesture.Pan()
      .onStart(event => {
        pointer.set({x: event.absoluteX, y: event.absoluteY});
        scheduleOnRN(startDrag, {x: event.x, y: event.y});
      })
      .onUpdate(event => pointer.set({x: event.absoluteX, y: event.absoluteY}))
      .onEnd((event, isCompleted) => scheduleOnRN(endDrag, isCompleted ? event.absoluteX : null));
  }

  const touchDrag = createDragGesture().activateAfterLongPress(LONG_PRESS_DELAY_MS);
  const mouseDrag = createDragGesture().onTouchesDown((event, stateManager) => {
    'worklet';
    if (event.pointerType !== PointerType.MOUSE) {
      stateManager.fail();
    }
  });

  return (
    <View className={`px-1.5 pb-2 ${isDragged ? 'opacity-30' : 'opacity-100'}`}>
      <GestureDetector gesture={Gesture.Race(touchDrag, mouseDrag)}>
        <Pressable
          role="button"
          accessibilityHint={t('pipeline.cardHint')}
          accessibilityActions={[{name: 'move', label: t('pipeline.moveTo')}]}
          onAccessibilityAction={() => onOpenMoveMenu(lead)}
          onPress={() => !isDragging.current && onOpen(lead.id)}
          className="select-none active:opacity-70">
          <LeadCard lead={lead} />
        </Pressable>
      </GestureDetector>
    </View>
  );
});
