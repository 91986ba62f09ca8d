/** Metro turns a bundled file into an id, or into an address in the browser. */
declare module '*.wav' {
  const asset: number;
  export default asset;
}

declare module '*.mp3' {
  const asset: number;
  export default asset;
}

declare module '*.mp4' {
  const asset: number;
  export default asset;
}
