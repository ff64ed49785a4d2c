/** The file names in assets/fonts, which both phone platforms take as family names. */
export const fonts = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};
