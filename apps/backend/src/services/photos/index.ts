import type { PhotoSet } from '@adoption/shared'
import type { Context } from '../../context'

export interface Photos {
  /** One set for each animal, in order. */
  describe: (animals: { noticeNo: string; photoSources: string[] }[]) => Promise<PhotoSet[]>
  /** Tells when `describe` would now answer differently for an animal, on any server. */
  onChange: (listener: (noticeNo?: string) => void) => void
}

export async function createPhotos(_context: Context): Promise<Photos> {
  return {
    describe: async animals => animals.map(() => ({ imageUrls: [], imageInfo: [] })),
    onChange() {},
  }
}
