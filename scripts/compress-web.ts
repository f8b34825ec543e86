import { readFile, writeFile } from 'node:fs/promises'
import { promisify } from 'node:util'
import { brotliCompress } from 'node:zlib'
import { globSync } from 'tinyglobby'

const compress = async (file: string) =>
  writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file)))

await Promise.all(globSync('dist/web/**/*.{js,css}').map(compress))
