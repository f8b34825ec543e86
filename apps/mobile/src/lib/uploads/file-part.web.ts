export const filePart = async (uri: string) => (await fetch(uri)).blob()
