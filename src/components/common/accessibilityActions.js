import { Platform } from 'react-native';

/**
 * View props for screen-reader actions. Both maps go from a name to a handler.
 *
 * iOS reads out the `name` of every declared action and ignores its `label`.
 * So a custom action is named in Indonesian, and the standard actions, which
 * iOS sends undeclared, are declared on Android only. The View must set
 * `accessibilityRole`: with `role` alone, Android crashes on any action.
 */
export function createActionProps({ standardActions, customActions = {} }) {
  const handlers = { ...standardActions, ...customActions };
  const standardNames =
    Platform.OS === 'android' ? Object.keys(standardActions) : [];
  return {
    accessibilityActions: [
      ...standardNames.map(name => ({ name })),
      ...Object.keys(customActions).map(name => ({ name, label: name })),
    ],
    onAccessibilityAction: ({ nativeEvent }) =>
      handlers[nativeEvent.actionName]?.(),
  };
}
