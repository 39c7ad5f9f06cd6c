export async function furnishLedgerScreens(_practice) {
  return [];
}
