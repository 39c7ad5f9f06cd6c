export async function furnishImportScreens(_practice) {
  return [];
}
