// These files omit Manrope's ligatures, which would draw "<3" as a heart and "(c)" as ©.
export const FONT_FILES = {
  'Manrope-Medium': require('../../assets/fonts/Manrope-Medium.ttf'),
  'Manrope-Bold': require('../../assets/fonts/Manrope-Bold.ttf'),
  'Manrope-ExtraBold': require('../../assets/fonts/Manrope-ExtraBold.ttf'),
};
