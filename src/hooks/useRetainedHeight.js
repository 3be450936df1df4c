import { useState } from 'react';

/**
 * Records a view's height while `hasContent` is true, so that a placeholder can take the same space.
 * `height` is 0 until the content has been laid out.
 */
export function useRetainedHeight(hasContent) {
  const [height, setHeight] = useState(0);
  return {
    height,
    recordHeight({ nativeEvent }) {
      if (hasContent) {
        setHeight(nativeEvent.layout.height);
      }
    },
  };
}
