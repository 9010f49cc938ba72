/** The instant of "HH:mm" on a day of January 2027, at the fake clock's UTC offset. */
export function parseLocalTime(time: string, dayOfMonth = 10): number {
  return Date.parse(`2027-01-${String(dayOfMonth).padStart(2, '0')}T${time}:00-07:00`);
}
