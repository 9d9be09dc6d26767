import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent, ScrollView, View} from 'react-native';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import type {Lead, LeadStage} from '../../services/api.generated';
import {calculateNextScrollX, findStageAt} from './boardGeometry';

export interface Point {
  x: number;
  y: number;
}

/** What a card needs in order to be dragged. */
export interface DragHandlers {
  /** In window coordinates. */
  pointer: SharedValue<Point>;
  /** `grabOffset` is the pointer's position within the card. */
  startDrag(lead: Lead, grabOffset: Point): void;
  /** `dropX` is `null` when the gesture was cancelled. */
  endDrag(lead: Lead, dropX: number | null): void;
}

/** Tracks the dragged lead and the column under the pointer, and scrolls the board while the pointer is at an edge. */
export function useBoardDrag(onDrop: (lead: Lead, stage: LeadStage) => void) {
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const viewport = useRef({left: 0, width: 0});
  const scrollX = useRef(0);
  const pointer = useSharedValue<Point>({x: 0, y: 0});
  /** The pointer's position minus the dragged card's position within the viewport. */
  const cardOffset = useSharedValue<Point>({x: 0, y: 0});
  const [draggedLead, setDraggedLead] = useState<Lead>();
  const [targetStage, setTargetStage] = useState<LeadStage>();
  const isDragging = useRef(false);
  const findStageUnder = useCallback(
    (windowX: number) => findStageAt(windowX - viewport.current.left + scrollX.current),
    [],
  );

  useEffect(() => {
    if (!draggedLead) {
      return;
    }
    let frameId = requestAnimationFrame(function followPointer() {
      const {left, width} = viewport.current;
      const pointerX = pointer.get().x;
      const nextScrollX = calculateNextScrollX(scrollX.current, pointerX - left, width);
      if (nextScrollX !== scrollX.current) {
        scrollX.current = nextScrollX;
        scrollViewRef.current?.scrollTo({x: nextScrollX, animated: false});
      }
      setTargetStage(findStageUnder(pointerX));
      frameId = requestAnimationFrame(followPointer);
    });
    return () => cancelAnimationFrame(frameId);
  }, [draggedLead, pointer, findStageUnder]);

  const dragHandlers: DragHandlers = useMemo(
    () => ({
      pointer,
      startDrag(lead, grabOffset) {
        isDragging.current = true;
        viewportRef.current?.measureInWindow((left, top, width) => {
          viewport.current = {left, width};
          cardOffset.set({x: left + grabOffset.x, y: top + grabOffset.y});
          setDraggedLead(isDragging.current ? lead : undefined);
        });
      },
      endDrag(lead, dropX) {
        const stage = dropX === null ? undefined : findStageUnder(dropX);
        isDragging.current = false;
        setDraggedLead(undefined);
        setTargetStage(undefined);
        if (stage) {
          onDrop(lead, stage);
        }
      },
    }),
    [pointer, cardOffset, findStageUnder, onDrop],
  );

  /** Scroll events lag behind the offsets that a drag sets, so they are ignored during one. */
  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (!isDragging.current) {
      scrollX.current = event.nativeEvent.contentOffset.x;
    }
  }

  return {viewportRef, scrollViewRef, handleScroll, dragHandlers, cardOffset, draggedLead, targetStage};
}
