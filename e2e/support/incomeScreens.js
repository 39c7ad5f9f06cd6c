export async function furnishIncomeScreens(_practice) {
  return [];
}
