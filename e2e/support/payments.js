/** In the order in which they were recorded. The API lists those of one day in any order. */
export async function listPayments(api, query) {
  return (await api.listPayments(query)).items.sort((a, b) => a.receiptNumber - b.receiptNumber);
}
