import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'
import { beforeAll, describe, expect, test } from 'vitest'
import wavefile from 'wavefile'
import { listBundleViolations } from '../scripts/bundle-rules'
import { SOUND_PACKS } from '../src/platform/notifications'

const projectRoot = path.dirname(import.meta.dirname)

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(projectRoot, relativePath))
}

describe('introspected app config', () => {
  let config, infoPlist, manifest

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      [
        createRequire(import.meta.url).resolve('expo/bin/cli'),
        'config',
        '--type',
        'introspect',
        '--json',
      ],
      {
        cwd: projectRoot,
        encoding: 'utf8',
        env: {
          ...process.env,
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_NO_DOTENV: '1',
          API_URL: 'https://api.example.com/',
          ANDROID_GOOGLE_MAPS_API_KEY: 'test-key',
        },
      }
    )
    config = JSON.parse(output)
    infoPlist = config._internal.modResults.ios.infoPlist
    manifest = config._internal.modResults.android.manifest.manifest
  })

  function listAndroidPermissions({ isBlocked }) {
    return manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort()
  }

  test('has its identifiers, its link scheme and the settings of the environment', () => {
    expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
      'app.patiyol',
      'app.patiyol',
    ])
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('patiyol')
    expect(JSON.stringify(manifest.application[0].activity)).toContain('"android:scheme":"patiyol"')
    expect(config.extra).toMatchObject({
      apiUrl: 'https://api.example.com',
      hasGoogleMapsKey: true,
    })
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'test-key' },
    })
  })

  test('iOS has the background modes for tracking, speech and the periodic refresh', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(
      expect.arrayContaining(['audio', 'location', 'processing'])
    )
    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1)
  })

  test('iOS asks only for the camera and when-in-use location, in both languages', () => {
    // The development client adds the local network key, and strips it from a release build.
    const purposeKeys = Object.keys(infoPlist)
      .filter(key => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription')
      .sort()
    expect(purposeKeys).toEqual(['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription'])

    const [english, turkish] = ['en', 'tr'].map(
      language => JSON.parse(readProjectFile(config.locales[language]).toString()).ios
    )
    for (const key of purposeKeys) {
      expect(infoPlist[key]).toBe(english[key])
      expect(turkish[key]).toContain('kullanır')
    }
  })

  test('Android has no photo library, microphone or background location permission', () => {
    expect(listAndroidPermissions({ isBlocked: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ])
    expect(listAndroidPermissions({ isBlocked: true })).toEqual(
      expect.arrayContaining([
        'ACCESS_BACKGROUND_LOCATION',
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_IMAGES',
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
      ])
    )
  })

  test('Android uses the backup rules that include the database', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    })
  })

  test.each(SOUND_PACKS.filter(name => name !== 'system'))(
    'the %s sound is bundled as audible PCM WAV under 30 s',
    name => {
      const [, { sounds }] = config.plugins.find(plugin => plugin[0] === 'expo-notifications')
      const wav = new wavefile.WaveFile(
        readProjectFile(sounds.find(sound => sound.endsWith(`/${name}.wav`)))
      )
      const samples = wav.getSamples()
      expect(wav.fmt).toMatchObject({ audioFormat: 1, bitsPerSample: 16, numChannels: 1 })
      expect(samples.length / wav.fmt.sampleRate).toBeLessThan(30)
      expect(samples.some(sample => Math.abs(sample) > 20_000)).toBe(true)
    }
  )
})

describe('bundle rules', () => {
  const sourcePaths = ['/apps/mobile/index.ts', '/node_modules/library/dev/index.js']

  test('a bundle of at most 8 MB without development modules passes', () => {
    expect(listBundleViolations(8_000_000, sourcePaths)).toEqual([])
  })

  test.each([
    [8_000_001, sourcePaths, 'at most 8000000 bytes'],
    [1, [...sourcePaths, '/dev/fakes/clock.ts'], '/dev/fakes/clock.ts'],
    [1, ['../../dev/fakes/clock.ts'], 'does not list /apps/mobile/index.ts'],
  ])('%i bytes with %j is refused', (byteCount, paths, expectedText) => {
    expect(listBundleViolations(byteCount, paths)).toEqual([expect.stringContaining(expectedText)])
  })
})
