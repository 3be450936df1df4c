import { useCallback, useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { getOffsetOfPosition, getPositionAtOffset } from '../domain/reading';

/** The platforms round offsets and sizes to whole pixels. */
const TOLERANCE = 2;

const isSameLength = (first, second) => Math.abs(first - second) < TOLERANCE;

/**
 * Keeps a chapter's ScrollView at a position through every layout change, and tells scrolling by
 * the user from scrolling by the app. Its state is mutable, so scrolling renders nothing.
 *
 * The sections must be adjacent, start at offset 0 and be followed only by the chapter's ending.
 *
 * @param onUserScroll Receives `{ startSectionIndex, position, scrollFraction, isAtEnd }`.
 */
export function useChapterScroll({
  sectionCount,
  initialPosition,
  onUserScroll,
}) {
  const scrollViewRef = useRef(null);
  const scrollFraction = useSharedValue(0);
  const [layout] = useState(() => ({
    sectionHeights: Array(sectionCount).fill(0),
    endingHeight: 0,
    contentHeight: null,
    viewportHeight: 0,
  }));
  const positionRef = useRef(initialPosition);
  const offsetRef = useRef(0);
  const frameRef = useRef(null);

  // One layout pass sends many events, so the scroll waits for the next frame.
  const restorePosition = useCallback(() => {
    cancelAnimationFrame(frameRef.current);
    frameRef.current = requestAnimationFrame(() => {
      frameRef.current = null;
      offsetRef.current = Math.min(
        getOffsetOfPosition(layout.sectionHeights, positionRef.current),
        Math.max(layout.contentHeight - layout.viewportHeight, 0),
      );
      scrollViewRef.current?.scrollTo({
        y: offsetRef.current,
        animated: false,
      });
    });
  }, [layout]);

  useEffect(() => () => cancelAnimationFrame(frameRef.current), []);

  const setSectionHeight = useCallback(
    (sectionIndex, height) => {
      if (height !== layout.sectionHeights[sectionIndex]) {
        layout.sectionHeights[sectionIndex] = height;
        restorePosition();
      }
    },
    [layout, restorePosition],
  );

  function handleScroll({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }) {
    const maxOffset = Math.max(
      contentSize.height - layoutMeasurement.height,
      1,
    );
    const offset = Math.min(Math.max(contentOffset.y, 0), maxOffset);
    scrollFraction.value = offset / maxOffset;

    const isLayoutChanging =
      frameRef.current !== null ||
      !isSameLength(
        contentSize.height,
        layout.contentHeight ?? contentSize.height,
      );
    if (isLayoutChanging || isSameLength(offset, offsetRef.current)) {
      return;
    }
    const startSectionIndex = positionRef.current.sectionIndex;
    offsetRef.current = offset;
    positionRef.current = getPositionAtOffset(layout.sectionHeights, offset);
    onUserScroll({
      startSectionIndex,
      position: positionRef.current,
      scrollFraction: offset / maxOffset,
      isAtEnd: maxOffset - offset < layout.endingHeight + TOLERANCE,
    });
  }

  return {
    /** A shared value from 0 to 1. */
    scrollFraction,
    setSectionHeight,
    setEndingHeight(height) {
      layout.endingHeight = height;
    },
    getSectionIndex: () => positionRef.current.sectionIndex,
    jumpToSection(sectionIndex) {
      positionRef.current = { sectionIndex, sectionFraction: 0 };
      restorePosition();
    },
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll: handleScroll,
      onLayout({ nativeEvent }) {
        layout.viewportHeight = nativeEvent.layout.height;
        restorePosition();
      },
      onContentSizeChange(width, height) {
        layout.contentHeight = height;
        restorePosition();
      },
    },
  };
}
