export async function readBytes({ uri, file }: { uri: string; file?: Blob }): Promise<Uint8Array> {
  URL.revokeObjectURL(uri);
  return new Uint8Array(await new Response(file).arrayBuffer());
}
