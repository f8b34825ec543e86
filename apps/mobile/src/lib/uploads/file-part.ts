/** React Native's `FormData` reads a file from its address. */
export const filePart = async (uri: string) =>
  ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob
