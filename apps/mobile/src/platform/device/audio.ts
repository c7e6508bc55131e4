import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from 'expo-audio'
import { Platform } from 'react-native'
import bird from '../../../assets/sounds/bird.wav'
import cat from '../../../assets/sounds/cat.wav'
import chime from '../../../assets/sounds/chime.wav'
import dog from '../../../assets/sounds/dog.wav'
import silence from '../../../assets/sounds/silence.wav'
import type { SoundPlayer } from '../feedback'

const SOUND_ASSETS = { chime, dog, cat, bird }

let player: AudioPlayer | undefined

function playAsset(assetModule: number): void {
  player ??= createAudioPlayer()
  player.replace(assetModule)
  player.play()
}

/** Without this session, iOS is silent while the phone is locked or muted. */
async function activateAudioSession(): Promise<void> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  })
  await setIsAudioActiveAsync(true)
}

export async function startDucking(): Promise<void> {
  await activateAudioSession()
  // Android's speech engine requests no audio focus, and expo-audio does only while it plays.
  if (Platform.OS === 'android') playAsset(silence)
}

export function stopDucking(): Promise<void> {
  return setIsAudioActiveAsync(false)
}

export const soundPlayer: SoundPlayer = {
  async playSound(soundPack) {
    // expo-audio releases the session when the sound ends.
    await activateAudioSession()
    playAsset(SOUND_ASSETS[soundPack])
  },
}
