declare module 'pdfjs-dist/build/*' {
  const source: string;
  export default source;
}
