import { photoWidths, UPLOAD_LONG_EDGE, type PhotoWidth } from '@adoption/shared'
import { encodeImage, inspectImage } from '../../lib/image-codec'

/** No grid shows uploads, so its width is answered with the next one up. */
export const storedWidth = (width: number) =>
  width === photoWidths.grid ? photoWidths.card : width

/** Every width that is stored. The file as it came, with its metadata, is never stored. */
export async function encodeUpload(bytes: Buffer) {
  const encode = (width: PhotoWidth) => encodeImage(bytes, width, UPLOAD_LONG_EDGE)
  const { thumbnail, card, full } = photoWidths
  const [small, medium, large] = await Promise.all([encode(thumbnail), encode(card), encode(full)])
  return {
    info: await inspectImage(large),
    widths: new Map([
      [thumbnail, small],
      [card, medium],
      [full, large],
    ]),
  }
}
