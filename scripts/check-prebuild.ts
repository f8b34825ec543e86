import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { after, before, describe, test } from 'node:test'
import sharp from 'sharp'
import { globSync } from 'tinyglobby'
import { palettes } from '../apps/mobile/src/theme/palettes'
import { linkPaths } from '../packages/shared/src/api/sharing'

const APP_ID = 'org.example.check'
const HOST = 'adoption.example.org'
const MAPS_KEY = 'maps-key-for-the-check'
const IOS = 'ios/AnimalAdoption'
const ANDROID = 'android/app/src/main'

const copy = mkdtempSync(join(tmpdir(), 'adoption-prebuild-'))
const read = (path: string) => readFileSync(resolve(copy, path), 'utf8')
const found = (text: string, pattern: RegExp) =>
  [...new Set(Array.from(text.matchAll(pattern), match => match[1]))].sort()

await describe('the native projects that `expo prebuild` writes', () => {
  before(() => {
    for (const entry of ['app.config.ts', 'package.json', 'assets', 'locales', 'plugins']) {
      cpSync(join('apps/mobile', entry), join(copy, entry), { recursive: true })
    }
    symlinkSync(resolve('node_modules'), join(copy, 'node_modules'))
    execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
      cwd: copy,
      stdio: 'pipe',
      env: {
        ...process.env,
        APP_ID,
        EXPO_PUBLIC_API_URL: `https://${HOST}/`,
        GOOGLE_MAPS_API_KEY: MAPS_KEY,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    })
  })

  after(() => {
    rmSync(copy, { recursive: true })
  })

  test('both apps take their id, name and link scheme', () => {
    assert.ok(read(`${IOS}.xcodeproj/project.pbxproj`).includes(APP_ID))
    assert.ok(read('android/app/build.gradle').includes(`applicationId '${APP_ID}'`))
    assert.match(
      read(`${IOS}/Info.plist`),
      /CFBundleURLSchemes<\/key>\s*<array>\s*<string>adoption</
    )
    assert.match(read(`${ANDROID}/AndroidManifest.xml`), /android:scheme="adoption"/)
    assert.match(
      read(`${IOS}/Supporting/ko.lproj/InfoPlist.strings`),
      /DisplayName"? = "동물 입양"/
    )
    assert.match(read(`${ANDROID}/res/values-b+ko/strings.xml`), /"app_name">"?동물 입양/)
    assert.match(read(`${ANDROID}/res/values/strings.xml`), /"app_name">Animal Adoption/)
  })

  test("both apps claim the server's shared links", () => {
    assert.deepEqual(
      found(
        read(`${IOS}/AnimalAdoption.entitlements`),
        /associated-domains<\/key>\s*<array>\s*<string>(.*?)</g
      ),
      [`applinks:${HOST}`]
    )
    const [filter = ''] = found(
      read(`${ANDROID}/AndroidManifest.xml`),
      /<intent-filter android:autoVerify="true"(.*?)<\/intent-filter>/gs
    )
    assert.deepEqual(found(filter, /android\.intent\.\w+\.(\w+)/g), [
      'BROWSABLE',
      'DEFAULT',
      'VIEW',
    ])
    assert.deepEqual(found(filter, /android:(?:scheme|host)="(.*?)"/g), [HOST, 'https'])
    assert.deepEqual(found(filter, /pathPrefix="(.*?)"/g), Object.values(linkPaths).sort())
  })

  test('iOS asks only for the camera, the location and photos, in both languages', () => {
    const used = [
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]
    const strings = (language: string) =>
      read(`${IOS}/Supporting/${language}.lproj/InfoPlist.strings`)
    assert.deepEqual(found(read(`${IOS}/Info.plist`), /(NS\w+UsageDescription)/g), used)
    assert.deepEqual(found(strings('en'), /(NS\w+UsageDescription)"? = "[A-Z]/g), used)
    assert.deepEqual(found(strings('ko'), /(NS\w+UsageDescription)"? = "[가-힣]/g), used)
  })

  test('iOS asks for an approximate location', () => {
    assert.match(read(`${IOS}/Info.plist`), /NSLocationDefaultAccuracyReduced<\/key>\s*<true/)
  })

  test('iOS lets a screen set the status bar, as the photo viewer does', () => {
    assert.match(
      read(`${IOS}/Info.plist`),
      /UIViewControllerBasedStatusBarAppearance<\/key>\s*<true/
    )
  })

  test('iOS may check for alerts in the background', () => {
    assert.match(read(`${IOS}/Info.plist`), /<string>processing</)
    assert.match(read(`${IOS}/Info.plist`), /com\.expo\.modules\.backgroundtask\.processing/)
  })

  test('iOS starts JavaScript without a scene, by a call that React Native declares', () => {
    assert.match(
      read(`${IOS}/AppDelegate.swift`),
      /let factory = .*initializeReactHost\(\s*launchOptions:.*bundleConfiguration:.*devMenuConfiguration:.*return super/s
    )
    assert.match(
      read('node_modules/react-native/Libraries/AppDelegate/RCTRootViewFactory.h'),
      /initializeReactHostWithLaunchOptions:.*\s+bundleConfiguration:.*\s+devMenuConfiguration:.*;/
    )
  })

  test('iOS does not unwrap the default dev menu, which is nil in a release build', () => {
    assert.match(read(`${IOS}/AppDelegate.swift`), /RCTDevMenuConfiguration\.default\(\) \?\? /)
  })

  test("Android asks only for what is used, with its libraries' manifests merged in", () => {
    const own = read(`${ANDROID}/AndroidManifest.xml`)
    const libraries = globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml')
    const all = own + libraries.map(path => read(path)).join('')
    const blocked = found(own, /android\.permission\.(\w+)"[^>]*tools:node="remove"/g)
    const asked = found(all, /<uses-permission\s[^>]*android\.permission\.(\w+)/g)
    assert.deepEqual(
      asked.filter(name => !blocked.includes(name)),
      [
        'ACCESS_COARSE_LOCATION',
        'ACCESS_NETWORK_STATE',
        'ACCESS_WIFI_STATE',
        'CAMERA',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
      ]
    )
  })

  test("Android's storage may grow to 64 MB, by a property that AsyncStorage reads", () => {
    assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=64$/m)
    assert.match(
      read('node_modules/@react-native-async-storage/async-storage/android/config.gradle'),
      /'AsyncStorage_db_size_in_MB'/
    )
  })

  test("Android's map gets its key", () => {
    assert.ok(
      read(`${ANDROID}/AndroidManifest.xml`).includes(`API_KEY" android:value="${MAPS_KEY}"`)
    )
  })

  test("the icon and the splash screen have the theme's colours", async () => {
    const colours = read(`${ANDROID}/res/values/colors.xml`)
    assert.ok(colours.includes(`"iconBackground">${palettes.light.brand}`))
    assert.ok(colours.includes(`"splashscreen_background">${palettes.light.page}`))
    assert.ok(read(`${ANDROID}/res/values-night/colors.xml`).includes(palettes.dark.page))

    const icon = sharp(
      join(copy, IOS, 'Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png')
    )
    const corner = (await icon.raw().toBuffer()).toString('hex', 0, 3)
    assert.equal(`#${corner.toUpperCase()}`, palettes.light.brand)
    assert.equal((await icon.metadata()).hasAlpha, false, 'The App Store refuses an alpha channel')
  })
})
