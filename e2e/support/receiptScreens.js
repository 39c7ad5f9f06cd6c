export async function furnishReceiptScreens(_practice) {
  return [];
}
