import type { MemberEvents } from '@adoption/shared'

export function onMemberEvent<E extends keyof MemberEvents>(
  _event: E,
  _handler: (payload: MemberEvents[E]) => void
) {
  return () => {}
}

export function onSocketConnect(_handler: () => void) {
  return () => {}
}
