import type { Shelter } from '@adoption/shared'

/** What names a shelter in a link. A copy that 0.1.0 saved has only its register number. */
export const shelterParams = ({ placeId, id }: Shelter) => ({ shelterId: placeId || id })
