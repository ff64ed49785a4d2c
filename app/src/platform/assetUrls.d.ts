/** The web build turns such an import into the address at which it serves the file. */
declare module '*?url' {
  const url: string;
  export default url;
}
