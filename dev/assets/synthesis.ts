export const SAMPLE_RATE_HZ = 32_000

const FULL_TURN = 2 * Math.PI

/** Values at evenly spaced times, from the start of a sound to its end. */
type Contour = readonly number[]

export interface Voice {
  durationS: number
  pitchHz: Contour
  loudness: Contour
  /** Resonances of the vocal tract. */
  formants: { frequencyHz: Contour; bandwidthHz: number; gain: number }[]
  /** From 0 to 1: breath noise, pitch jitter and period doubling. */
  roughness: number
}

function interpolateContour(contour: Contour, progress: number): number {
  const position = progress * (contour.length - 1)
  const [start = 0, end = start] = contour.slice(Math.floor(position))
  return start + (end - start) * (position % 1)
}

/** The 3 ms ramps prevent clicks at both ends. */
function renderSamples(durationS: number, getSample: (timeS: number) => number): number[] {
  return Array.from({ length: Math.round(durationS * SAMPLE_RATE_HZ) }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ
    return getSample(timeS) * Math.min(1, timeS / 0.003, (durationS - timeS) / 0.003)
  })
}

/** Seeded, so that the generated files are reproducible. */
function createNoise(seed: number): () => number {
  let state = seed
  return () => {
    state = (state * 48_271) % 2_147_483_647
    return state / 2 ** 30 - 1
  }
}

/** A two-pole band-pass filter whose centre frequency can change with each sample. */
function createResonator(bandwidthHz: number): (input: number, frequencyHz: number) => number {
  const radius = Math.exp((-Math.PI * bandwidthHz) / SAMPLE_RATE_HZ)
  let [previous, beforePrevious] = [0, 0]
  return (input, frequencyHz) => {
    const feedback = 2 * radius * Math.cos((FULL_TURN * frequencyHz) / SAMPLE_RATE_HZ)
    const current = input + feedback * previous - radius ** 2 * beforePrevious
    const output = (1 - radius) * (current - beforePrevious)
    beforePrevious = previous
    previous = current
    return output
  }
}

/** Source-filter synthesis: a band-limited sawtooth and breath noise through moving formants. */
export function synthesizeVoice({
  durationS,
  pitchHz,
  loudness,
  formants,
  roughness,
}: Voice): number[] {
  const getNoise = createNoise(Math.round(durationS * 1e6))
  const filters = formants.map(formant => ({
    ...formant,
    resonate: createResonator(formant.bandwidthHz),
  }))
  let [phase, jitter] = [0, 0]
  return renderSamples(durationS, timeS => {
    const progress = timeS / durationS
    jitter += 0.01 * (getNoise() - jitter)
    const frequencyHz = interpolateContour(pitchHz, progress) * (1 + 3 * roughness * jitter)
    phase += (FULL_TURN * frequencyHz) / SAMPLE_RATE_HZ
    let source = 0
    for (let harmonic = 1; harmonic * frequencyHz < 10_000; harmonic++) {
      source += Math.sin(harmonic * phase) / harmonic
    }
    source *= 1 + 0.7 * roughness * Math.sin(phase / 2)
    source += 2.5 * roughness * getNoise() * (1 + 0.7 * Math.cos(phase))
    const excitation = source * interpolateContour(loudness, progress)
    const output = filters.reduce(
      (sum, filter) =>
        sum +
        filter.gain * filter.resonate(excitation, interpolateContour(filter.frequencyHz, progress)),
      0
    )
    return Math.tanh(output * (0.6 + 1.5 * roughness))
  })
}

export function synthesizeWhistle(durationS: number, pitchHz: Contour): number[] {
  let phase = 0
  return renderSamples(durationS, timeS => {
    phase += (FULL_TURN * interpolateContour(pitchHz, timeS / durationS)) / SAMPLE_RATE_HZ
    return (Math.sin(phase) + 0.08 * Math.sin(2 * phase)) * Math.sin((Math.PI * timeS) / durationS)
  })
}

/** A struck metal bar, whose inharmonic overtones decay faster than its fundamental. */
export function synthesizeBell(pitchHz: number): number[] {
  return renderSamples(1.5, timeS =>
    [1, 2, 2.76, 5.4].reduce(
      (sum, ratio) =>
        sum +
        (Math.sin(FULL_TURN * pitchHz * ratio * timeS) * Math.exp(-4 * ratio * timeS)) /
          ratio ** 1.6,
      0
    )
  )
}

/** Mixes `clips`, adds the early reflections of a small room, and normalizes the peak. */
export function mixClips(clips: [startS: number, samples: number[]][]): number[] {
  const reflections = [
    [0, 1],
    [0.023, 0.12],
    [0.041, 0.08],
    [0.067, 0.05],
    [0.109, 0.025],
  ] as const
  const mix: number[] = []
  for (const [startS, samples] of clips) {
    for (const [delayS, gain] of reflections) {
      const offset = Math.round((startS + delayS) * SAMPLE_RATE_HZ)
      samples.forEach((sample, index) => {
        mix[offset + index] = (mix[offset + index] ?? 0) + gain * sample
      })
    }
  }
  const peak = mix.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0)
  return Array.from(mix, (sample = 0) => (0.85 * sample) / peak)
}
