import { build } from 'esbuild'

/** Runs the app's own code for what only a phone stores, on the page's storage. */
export async function storeAsOnPhone(page, drafts) {
  const files = ['store/feed/kept-drafts', 'lib/alerts/permission']
  const { outputFiles } = await build({
    stdin: {
      contents: files.map(file => `export * from './${file}'`).join('\n'),
      resolveDir: 'apps/mobile/src',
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
