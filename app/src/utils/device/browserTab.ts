// A phone app has no address bar or title.

export function showTitle(_screen: string): void {}

export function keepAddress(_isWorthKeeping: (address: string) => boolean): void {}

export function returnToKeptAddress(): void {}
