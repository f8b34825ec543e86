import { SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator'

/** WebP keeps what is transparent, which JPEG would turn black. */
export const uploadFormat = SaveFormat.WEBP

export const renderUpload = (context: ImageManipulatorContext) => context.renderAsync()

/** React Native's `FormData` reads a file from its address. */
export const filePart = async (uri: string) =>
  ({ uri, name: `photo.${uploadFormat}`, type: `image/${uploadFormat}` }) as unknown as Blob
