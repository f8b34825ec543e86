import { dirname } from 'node:path'
import { globSync } from 'tinyglobby'

function folderOf(pattern: string) {
  const [file] = globSync(pattern, { cwd: '..', absolute: true })
  return file && dirname(file)
}

/** Real records and photos may not be committed, so they are looked for beside the checkout. */
export const realDataFolders = () => ({
  CAPTURES_DIR: process.env.CAPTURES_DIR ?? folderOf('*/provider/animals-*.json'),
  PHOTOS_DIR: process.env.PHOTOS_DIR ?? folderOf('*/photos/LICENCES.md'),
})
