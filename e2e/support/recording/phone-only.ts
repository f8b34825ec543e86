import { globSync } from 'node:fs'
import { join } from 'node:path'
import { build } from 'esbuild'

/**
 * Runs a release's own code for what only a phone stores, on the page's storage. Its files are
 * found by name, since releases keep them in different folders.
 */
export async function storeAsOnPhone(page, checkout, drafts) {
  const source = join(checkout, 'apps/mobile/src')
  const files = globSync(['store/**/kept-drafts.ts', 'lib/*/permission.ts'], { cwd: source })
  const { outputFiles } = await build({
    stdin: {
      contents: files.map(file => `export * from './${file}'`).join('\n'),
      resolveDir: source,
    },
    external: ['expo-notifications'],
    bundle: true,
    write: false,
    format: 'cjs',
  })
  await page.evaluate(`(async (module, require) => {
    ${outputFiles[0].text}
    await module.exports.askForPermission()
    for (const { slot, draft } of ${JSON.stringify(drafts)}) await module.exports.keepDraft(slot, draft)
  })({}, () => ({ requestPermissionsAsync() {} }))`)
}
