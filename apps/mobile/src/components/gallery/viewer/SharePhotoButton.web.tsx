/** A browser's own menu saves and shares a photo. */
export const SharePhotoButton = () => null
