// In the app, Metro resolves an imported image to its id in the asset registry.
declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

// In the functions, the loaders of scripts/buildFunctions.ts embed the file's content.
declare module '*.svg' {
  const markup: string;
  export default markup;
}

declare module '*.ttf' {
  const bytes: Uint8Array;
  export default bytes;
}
