export async function furnishWrapUpScreens(_practice) {
  return [];
}
