export function VoiceSettings(): null {
  return null
}
