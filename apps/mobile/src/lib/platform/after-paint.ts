/** Runs the work once the frame under way is on screen. Returns how to call it off. */
export function afterPaint(work: () => void) {
  const frame = requestAnimationFrame(() => setTimeout(work))
  return () => cancelAnimationFrame(frame)
}
