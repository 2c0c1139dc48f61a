export async function startDownload(url: string, name = ''): Promise<void> {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
}
