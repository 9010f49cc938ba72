const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

export function formatOrdinal(position: number): string {
  const isTeen = Math.floor(position / 10) % 10 === 1;
  return `${position}${isTeen ? 'th' : (ORDINAL_SUFFIXES[position % 10] ?? 'th')}`;
}
