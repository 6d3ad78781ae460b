declare module 'punycode.js' {
  export function toUnicode(hostname: string): string;
  export function toASCII(hostname: string): string;
}
