/** A phone app has no page to leave. */
export const askBeforeUnload = () => () => {}
