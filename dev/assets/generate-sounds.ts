import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import wavefile from 'wavefile'
import {
  mixClips,
  SAMPLE_RATE_HZ,
  synthesizeBell,
  synthesizeVoice,
  synthesizeWhistle,
} from './synthesis'

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile/assets/sounds')

/** The mouth opens and closes quickly, and the pitch rises and falls with it. */
function synthesizeBark(durationS: number, pitchRatio: number): number[] {
  return synthesizeVoice({
    durationS,
    pitchHz: [260, 470, 500, 450, 380, 300, 240, 200].map(pitchHz => pitchHz * pitchRatio),
    loudness: [0.15, 1, 1, 0.85, 0.6, 0.35, 0.16, 0.07, 0.02, 0],
    roughness: 0.5,
    formants: [
      { frequencyHz: [420, 820, 860, 700, 520, 400, 350], bandwidthHz: 220, gain: 1 },
      { frequencyHz: [1000, 1450, 1500, 1280, 1050, 900], bandwidthHz: 260, gain: 0.9 },
      { frequencyHz: [2400, 2600, 2300], bandwidthHz: 400, gain: 0.3 },
    ],
  })
}

/** The formants glide through the vowels of "mi-a-ow". */
function synthesizeMeow(): number[] {
  return synthesizeVoice({
    durationS: 0.9,
    pitchHz: [480, 610, 730, 780, 770, 735, 690, 620, 540, 450],
    loudness: [0, 0.3, 0.75, 1, 1, 0.9, 0.75, 0.5, 0.22, 0],
    roughness: 0.04,
    formants: [
      {
        frequencyHz: [500, 650, 1050, 1500, 1550, 1400, 1100, 800, 600],
        bandwidthHz: 320,
        gain: 1,
      },
      {
        frequencyHz: [2900, 3400, 3150, 2600, 2300, 2000, 1600, 1300, 1150],
        bandwidthHz: 380,
        gain: 1.2,
      },
      { frequencyHz: [4500, 4600, 4100, 3700, 3500], bandwidthHz: 500, gain: 0.5 },
    ],
  })
}

function synthesizeBirdsong(): number[] {
  const call = synthesizeWhistle(0.14, [2400, 3100, 4300, 4700, 3600])
  const trill = Array.from({ length: 6 }, (_, index): [number, number[]] => [
    0.5 + index * 0.068,
    synthesizeWhistle(0.045, [5200 - index * 110, 3900, 3000 - index * 60]),
  ])
  const ending = synthesizeWhistle(0.22, [3900, 2900, 2700, 3400, 4600])
  return mixClips([[0, call], [0.22, call], ...trill, [0.98, ending]])
}

async function writeWav(
  name: string,
  samples: number[],
  sampleRateHz = SAMPLE_RATE_HZ
): Promise<void> {
  const wav = new wavefile.WaveFile()
  const pcmSamples = samples.map(sample => Math.round(sample * 32_767))
  wav.fromScratch(1, sampleRateHz, '16', pcmSamples)
  await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.wav`), wav.toBuffer())
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true })
await writeWav(
  'chime',
  mixClips([784, 1046.5, 1318.5].map((pitchHz, index) => [index * 0.15, synthesizeBell(pitchHz)]))
)
await writeWav(
  'dog',
  mixClips([
    [0, synthesizeBark(0.22, 1)],
    [0.33, synthesizeBark(0.25, 0.93)],
  ])
)
await writeWav('cat', mixClips([[0, synthesizeMeow()]]))
await writeWav('bird', synthesizeBirdsong())
// Played under speech on Android to hold the audio focus, for at most its 10 seconds.
await writeWav('silence', Array<number>(80_000).fill(0), 8000)
