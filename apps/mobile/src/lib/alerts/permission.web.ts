// The web build shows pushes only inside the page, which needs no permission.
export const readPermission = async () => 'granted'

export async function askForPermission() {}
