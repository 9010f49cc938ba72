export interface Phone {
  viewport: { width: number; height: number };
  /** Safe-area insets of the status bar and the home bar. */
  insets: { top: number; bottom: number };
}

export const SMALLEST_PHONE: Phone = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};

export const REFERENCE_PHONE: Phone = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};

export const SMALL_PHONE: Phone = {
  viewport: { width: 360, height: 640 },
  insets: { top: 24, bottom: 24 },
};

export const LARGEST_PHONE: Phone = {
  viewport: { width: 430, height: 932 },
  insets: { top: 59, bottom: 34 },
};

export function formatPhoneSize({ viewport }: Phone) {
  return `${viewport.width}x${viewport.height}`;
}
