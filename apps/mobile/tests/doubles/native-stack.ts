/** Both phones leave a screen whose activity state is 0 out of the stack, with all that is on it. */
export const isInStack = (element) =>
  !element || (element.props.activityState !== 0 && isInStack(element.parent));
