export const dialLink = (phone: string) => `tel:${phone.replace(/[^\d+]/g, '')}`
