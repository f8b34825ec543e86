export function AccountEffects() {
  return null
}
