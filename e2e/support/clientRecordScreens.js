export async function furnishClientRecordScreens(_practice) {
  return [];
}
