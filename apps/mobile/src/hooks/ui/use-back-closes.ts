/** The browser's Back. On a phone, `Modal` hears Android's. */
export function useBackCloses(_close: () => void) {}
