export function AlertEffects() {
  return null
}
