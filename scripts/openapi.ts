import { readFileSync, writeFileSync } from 'node:fs'
import { format, resolveConfig } from 'prettier'
import { describeApi } from './lib/describe-api'

const filepath = 'docs/openapi.json'
const text = await format(JSON.stringify(describeApi()), {
  ...(await resolveConfig(filepath)),
  filepath,
})

if (!process.argv.includes('--check')) writeFileSync(filepath, text)
else if (readFileSync(filepath, 'utf8') !== text) {
  console.error(`${filepath} is out of date. Run \`npm run openapi\`.`)
  process.exit(1)
}
