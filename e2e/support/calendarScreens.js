export async function furnishCalendarScreens(_practice) {
  return [];
}
