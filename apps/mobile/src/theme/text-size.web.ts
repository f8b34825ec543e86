/** In `rem`, text follows the browser's font size. react-native-web passes the string through. */
export const textSize = (points: number) => `${points / 16}rem`

// Read once, since asking makes the browser recalculate its styles.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16

export const useTextScale = () => scale
