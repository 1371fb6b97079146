/** Returns the props for TalkBack actions, from [{name, label, onAction}]. */
export function getAccessibilityActionProps(actions) {
  return {
    accessibilityActions: actions.map(({name, label}) => ({name, label})),
    onAccessibilityAction: ({nativeEvent}) =>
      actions.find(({name}) => name === nativeEvent.actionName)?.onAction(),
  };
}
