/** The one code that the development server sends for signing. */
export const fixedSigningCode = '246810';
