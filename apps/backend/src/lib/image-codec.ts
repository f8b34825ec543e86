import { coverSize, photoWidths, type PhotoInfo, type PhotoWidth } from '@adoption/shared'
import pLimit from 'p-limit'
import sharp, { type Sharp } from 'sharp'
import { ApiError } from './api-error'

const MAX_MEGAPIXELS = 50
const FORMATS = ['jpeg', 'png', 'webp', 'gif']
/** WebP ends at 16,383 px, and phones' textures sooner. */
const MAX_HEIGHT = 8192
const PREVIEW_SIZE = 16
/** A reader waits for each new photo. The default takes 60% longer, to save 4% of the bytes. */
const EFFORT = 2
const QUALITY: Record<PhotoWidth, number> = {
  [photoWidths.thumbnail]: 70,
  [photoWidths.grid]: 70,
  [photoWidths.card]: 72,
  [photoWidths.full]: 82,
}

// sharp shares Node's four worker threads with file reads, so two are left for cached photos.
const inTurn = pLimit(2)

// No image is read twice in a row, so libvips' own cache would only hold memory.
sharp.cache(false)

const unreadable = () =>
  new ApiError('not_an_image', 'The file is not a whole JPEG, PNG, WebP or GIF image')

/** The content decides the format, whatever the file was called. */
function withImage<Result>(bytes: Buffer, work: (image: Sharp, size: Size) => Promise<Result>) {
  return inTurn(async () => {
    try {
      // Cameras write files that draw warnings and display well, so only errors count.
      const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false })
      const { format, autoOrient: size } = await image.metadata()
      if (!FORMATS.includes(format)) throw unreadable()
      if (size.width * size.height > MAX_MEGAPIXELS * 1e6) {
        throw new ApiError('too_many_pixels', `The image has over ${MAX_MEGAPIXELS} megapixels`)
      }
      // Left transparent, a picture would vanish into the viewer's black.
      return await work(image.flatten({ background: 'white' }), size)
    } catch (error) {
      throw error instanceof ApiError ? error : unreadable()
    }
  })
}

type Size = Pick<PhotoInfo, 'width' | 'height'>

/**
 * The upright size and a preview. It decodes the whole image, so a damaged one fails here, with
 * `not_an_image` or `too_many_pixels`.
 */
export const inspectImage = (bytes: Buffer): Promise<PhotoInfo> =>
  withImage(bytes, async (image, { width, height }) => {
    const preview = await image
      .resize(PREVIEW_SIZE, PREVIEW_SIZE, { fit: 'inside' })
      .blur(0.7)
      .webp({ quality: 50 })
      .toBuffer()
    return { width, height, preview: `data:image/webp;base64,${preview.toString('base64')}` }
  })

/** WebP in sRGB: upright, never enlarged, and without metadata. Fails as `inspectImage` does. */
export const encodeImage = (bytes: Buffer, width: PhotoWidth, maxHeight = MAX_HEIGHT) =>
  withImage(bytes, image =>
    image
      .resize(width, maxHeight, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality: QUALITY[width], effort: EFFORT })
      .toBuffer()
  )

/**
 * A JPEG of `coverSize`, with the whole photo over a blur of itself. Messengers crop it again, each in
 * its own way, and two crops would leave little of an upright animal.
 */
export const encodeCover = (bytes: Buffer) =>
  withImage(bytes, async image => {
    const { data, info: raw } = await image
      .resize({ ...coverSize, fit: 'inside' })
      .raw()
      .toBuffer({ resolveWithObject: true })
    const blurred = await sharp(data, { raw })
      .resize(2 * PREVIEW_SIZE, PREVIEW_SIZE)
      .blur(1.5)
      .png()
      .toBuffer()
    return sharp(blurred)
      .resize(coverSize)
      .composite([{ input: data, raw }])
      .jpeg({ quality: 80 })
      .toBuffer()
  })
