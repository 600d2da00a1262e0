import { useState } from 'react';

/** Returns a view's layout, which is null at first, and its `onLayout` prop. */
export function useLayout() {
  const [layout, setLayout] = useState(null);
  return [layout, event => setLayout(event.nativeEvent.layout)];
}
