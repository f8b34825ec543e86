/** In `rem`, text follows the browser's font size. react-native-web passes the string through. */
export const textSize = (points: number) => `${points / 16}rem`

export const useTextScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16
