declare module '*.tsv' {
  const assetId: number;
  export default assetId;
}
