import { SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator'

/** Safari cannot write WebP. */
export const uploadFormat = SaveFormat.JPEG

/** On white, since JPEG would turn what is transparent black. */
export async function renderUpload(context: ImageManipulatorContext) {
  const measured = await context.renderAsync()
  const { width, height } = measured
  measured.release()
  return context.extent({ width, height, backgroundColor: 'white' }).renderAsync()
}

export const filePart = async (uri: string) => (await fetch(uri)).blob()
