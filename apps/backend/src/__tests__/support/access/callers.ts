export const anyone = status => ({ guest: status, owner: status, other: status, operator: status })
export const members = status => ({ guest: 401, owner: status, other: status, operator: 401 })
export const ownerOnly = (status, other) => ({ ...members(status), other })
export const operatorOnly = status => ({ ...anyone(401), operator: status })
/** A token that is no member's is refused, even where none is needed. */
export const readers = { ...anyone(200), operator: 401 }

export const animal = ({ animal }) => ({ params: { noticeNo: animal.noticeNo } })

export const asParams = make => async scene => ({ params: { id: (await make(scene)).id } })
export const asSecret = make => async scene => ({ secret: (await make(scene)).id })
