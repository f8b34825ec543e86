/** Hears another window write this storage key. A phone runs the app only once. */
export const onForeignWrite = (_key: string, _listener: () => void) => () => {}
