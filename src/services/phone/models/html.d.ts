/** Metro turns an imported page into a string, through scripts/viewerTransformer.js. */
declare module '*.html' {
  const html: string;
  export default html;
}
