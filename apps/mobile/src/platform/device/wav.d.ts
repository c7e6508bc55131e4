declare module '*.wav' {
  const assetModule: number
  export default assetModule
}
