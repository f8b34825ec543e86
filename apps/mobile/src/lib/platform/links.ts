/** The part after the origin or scheme of the link that opens an animal. */
export const animalPath = (noticeNo: string) => `app/animals/${encodeURIComponent(noticeNo)}`

export const dialLink = (phone: string) => `tel:${phone.replace(/[^\d+]/g, '')}`
