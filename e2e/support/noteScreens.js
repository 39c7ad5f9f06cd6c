export async function furnishNoteScreens(_practice) {
  return [];
}
