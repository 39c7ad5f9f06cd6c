let url = '';

export async function saveFile(
  name: string,
  mimeType: string,
  content: string | Uint8Array<ArrayBuffer>,
): Promise<void> {
  forgetSavedFile();
  url = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
}

export function forgetSavedFile(): void {
  URL.revokeObjectURL(url);
}
