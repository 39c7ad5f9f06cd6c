const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

/** The ledger's rules as plainly as they can be written. Nothing is kept as a total. Each method says whether it was allowed. */
export class LedgerReference {
  /** Visits and packs: `{ id, clientId, currency, charge }`, with `packId`, or `visits` and `opening`. */
  items = [];
  entries = [];

  standing = (item) => this.entries.filter((entry) => entry.item === item && !entry.voided);
  paid = (item, field = 'amount') => sum(this.standing(item), (entry) => entry[field]);
  visitsLeft = (pack) => pack.visits - this.items.filter(({ packId }) => packId === pack.id).length;

  charge(visit, charge, pack) {
    if (visit.charge === charge && visit.packId === pack?.id) return true;
    if (pack && (!pack.clientId || pack.clientId !== visit.clientId || this.visitsLeft(pack) === 0))
      return false;
    Object.assign(visit, { charge, packId: pack?.id });
    for (const entry of this.standing(visit)) entry.lowered = 0;
    return true;
  }

  pay(item, amount, tip, day, rate) {
    if (item.packId || item.opening) return false;
    item.charge ??= item.price;
    const tax = Math.round((amount * rate) / (100 + rate));
    this.entries.push({ item, amount, tip, tax, day, lowered: 0, returned: 0 });
    return true;
  }

  refund(item, amount, day) {
    const paid = this.paid(item);
    if (amount > paid) return false;
    const lowered = Math.max(0, amount - Math.max(0, paid - (item.charge ?? 0)));
    let returned = 0;
    if (item.visits && lowered > 0)
      while (
        returned < this.visitsLeft(item) &&
        Math.floor(((returned + 1) * item.charge) / item.visits) <= lowered
      )
        returned++;
    const tax = 0 - Math.round((Math.max(0, this.paid(item, 'tax')) * amount) / paid);
    this.entries.push({ item, amount: -amount, tip: 0, tax, day, lowered, returned });
    if (lowered) item.charge -= lowered;
    if (returned) item.visits -= returned;
    return true;
  }

  void(entry) {
    if (entry.voided) return true;
    const { item, amount, lowered, returned } = entry;
    if (this.paid(item) < amount) return false;
    entry.voided = true;
    if (lowered) item.charge += lowered;
    if (returned) item.visits += returned;
    return true;
  }

  deleteClient(clientId) {
    for (const item of this.items) if (item.clientId === clientId) item.clientId = null;
  }

  balancesOf(clientId) {
    const theirs = this.items.filter((item) => item.clientId === clientId && !item.opening);
    return [...new Set(theirs.map(({ currency }) => currency))]
      .sort()
      .map((currency) => ({
        currency,
        owedMinor: sum(
          theirs.filter((item) => item.currency === currency),
          (item) => (item.charge ?? 0) - this.paid(item),
        ),
      }))
      .filter(({ owedMinor }) => owedMinor !== 0);
  }

  incomeBetween(from, to) {
    const counted = this.entries.filter(({ day, voided }) => !voided && day >= from && day <= to);
    return [...new Set(counted.map(({ item }) => item.currency))].sort().map((currency) => {
      const total = (field) => sum(counted, (entry) => (entry.item.currency === currency ? entry[field] : 0));
      return { currency, receivedMinor: total('amount'), tipsMinor: total('tip'), taxMinor: total('tax') };
    });
  }
}
