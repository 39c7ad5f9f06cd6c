export async function furnishIntakeScreens(_practice) {
  return [];
}
