import libheif from 'libheif-js/wasm-bundle.js';
import type { PictureShape } from './tiff';

const COLOUR_SPACE_RGB = 1;
const CHROMA_RGB = 10;
const CHROMA_RGBA = 11;
const CHANNEL_INTERLEAVED = 10;

export interface Tile {
  width: number;
  height: number;
  /** Bytes from one row of `pixels` to the next. */
  stride: number;
  pixels: Uint8Array;
}

/** A HEIF file's main picture, upright, as the grid of tiles that phones store it in. */
export interface TiledPicture {
  columns: number;
  rows: number;
  tileWidth: number;
  tileHeight: number;
  /** How far the grid overhangs the picture at the left and top, once it is turned. */
  left: number;
  top: number;
  /** The tile is valid only during the call. */
  useTile(column: number, row: number, use: (tile: Tile) => void): void;
}

/** Nothing here is freed but the tiles: the worker that calls it ends with the file. */
export function openHeif(bytes: Uint8Array, { width, height, channels }: PictureShape): TiledPicture {
  const error = libheif._malloc(16);
  const out = libheif._malloc(256);
  const word = (pointer: number, index = 0) => libheif.HEAPU32[(pointer >>> 2) + index] ?? 0;
  const check = () => {
    if (word(error) !== 0) throw new Error(`libheif error ${word(error)}.${word(error, 1)}`);
  };

  const data = libheif._malloc(bytes.length);
  libheif.HEAPU8.set(bytes, data);
  const context = libheif._heif_context_alloc();
  libheif._heif_context_read_from_memory_without_copy(error, context, data, bytes.length, 0);
  check();
  libheif._heif_context_get_primary_image_handle(error, context, out);
  check();
  const handle = word(out);
  const readTiling = (upright: 0 | 1) => {
    libheif._heif_image_handle_get_image_tiling(error, handle, upright, out);
    check();
    // The fields of `heif_image_tiling`, after its version.
    const field = (index: number) => word(out, index);
    const grid = { columns: field(1), rows: field(2), tileWidth: field(3), tileHeight: field(4) };
    return { grid, pixels: field(5) * field(6), overhangsTop: field(7) > 0, overhangsLeft: field(8) > 0 };
  };

  const { grid, overhangsTop, overhangsLeft } = readTiling(1);
  // libheif applies a crop only when it decodes the whole picture.
  const isGrid = grid.columns * grid.rows > 1 && readTiling(0).pixels === width * height;
  const chroma = channels === 4 ? CHROMA_RGBA : CHROMA_RGB;
  return {
    ...(isGrid ? grid : { columns: 1, rows: 1, tileWidth: width, tileHeight: height }),
    // libheif's offsets tell which sides overhang, but give the visible part of the tile and not the overhang.
    left: isGrid && overhangsLeft ? grid.columns * grid.tileWidth - width : 0,
    top: isGrid && overhangsTop ? grid.rows * grid.tileHeight - height : 0,
    useTile(column, row, use) {
      if (isGrid) {
        libheif._heif_image_handle_decode_image_tile(error, handle, out, COLOUR_SPACE_RGB, chroma, 0, column, row);
      } else {
        libheif._heif_decode_image(error, handle, out, COLOUR_SPACE_RGB, chroma, 0);
      }
      check();
      const image = word(out);
      const plane = libheif._heif_image_get_plane_readonly2(image, CHANNEL_INTERLEAVED, out);
      use({
        width: libheif._heif_image_get_width(image, CHANNEL_INTERLEAVED),
        height: libheif._heif_image_get_height(image, CHANNEL_INTERLEAVED),
        stride: word(out),
        pixels: libheif.HEAPU8.subarray(plane >>> 0),
      });
      libheif._heif_image_release(image);
    },
  };
}
