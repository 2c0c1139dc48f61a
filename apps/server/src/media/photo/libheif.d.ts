/** The part of libheif's C API in use here. Pointers are numbers, and a returned `heif_error` goes to the first. */
declare module 'libheif-js/wasm-bundle.js' {
  const libheif: {
    /** Replaced whenever the memory grows. */
    readonly HEAPU8: Uint8Array;
    readonly HEAPU32: Uint32Array;
    _malloc(bytes: number): number;
    _heif_context_alloc(): number;
    _heif_context_read_from_memory_without_copy(
      error: number,
      context: number,
      data: number,
      size: number,
      options: 0,
    ): void;
    _heif_context_get_primary_image_handle(error: number, context: number, outHandle: number): void;
    _heif_image_handle_get_image_tiling(error: number, handle: number, upright: 0 | 1, outTiling: number): void;
    _heif_decode_image(
      error: number,
      handle: number,
      outImage: number,
      colourSpace: number,
      chroma: number,
      options: 0,
    ): void;
    _heif_image_handle_decode_image_tile(
      error: number,
      handle: number,
      outImage: number,
      colourSpace: number,
      chroma: number,
      options: 0,
      column: number,
      row: number,
    ): void;
    _heif_image_get_width(image: number, channel: number): number;
    _heif_image_get_height(image: number, channel: number): number;
    _heif_image_get_plane_readonly2(image: number, channel: number, outStride: number): number;
    _heif_image_release(image: number): void;
  };
  export default libheif;
}
